import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Bullets from '../../components/Bullets.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import Section from '../../components/Section.js';
import SignList from '../../components/SignList.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import useCallVet from '../../hooks/useCallVet.js';
import useToday from '../../hooks/useToday.js';
import { colors, severities } from '../../theme.js';
import { NOT_A_VET } from '../../utils/profileWords.js';
import Sources from './Sources.js';

export default function AdviceLeaflet({ cat, recommendation }) {
  const { item, severity, urgent, action, reason, mechanism, signs } = recommendation;
  const navigation = useNavigation();
  const today = useToday();
  const callVet = useCallVet(cat);
  const look = severities[severity];

  return (
    <>
      <Card stripe={look.fill} style={{ backgroundColor: look.tint }}>
        <Stack row gap="md">
          <IconTile icon={item.icon} ink={look.ink} tint={colors.surface} />
          <Text variant="heading">{action}</Text>
        </Stack>
        {urgent && callVet && (
          <Button title="Call your vet" icon="phone" kind="urgent" onPress={callVet} />
        )}
        {urgent && (
          <Button
            title="Record vet visit"
            icon="stethoscope"
            kind="outline"
            onPress={() => navigation.navigate('VisitEntry', { catId: cat.id, after: 'urgent' })}
          />
        )}
      </Card>
      <Section icon="cat" title={`Why for ${cat.name}`}>
        {urgent ? <SignList signs={signs} today={today} /> : <Text>{reason}</Text>}
      </Section>
      <Section icon="lightbulb-on-outline" title="How it works">
        <Text>{mechanism}</Text>
      </Section>
      {item.safetyFacts && (
        <Section icon="scale-balance" title="Safety facts" style={styles.safety}>
          <Text>{item.safetyFacts}</Text>
        </Section>
      )}
      <Section icon="hand-heart-outline" title="What helps">
        <Bullets lines={item.tips} />
      </Section>
      <Section icon="eye-outline" title="What to watch for">
        <Bullets lines={item.watchFor} />
        <Text variant="strong">{item.whenToCall}</Text>
      </Section>
      <Sources codes={item.sources} />
      <Text variant="small" tone="secondary" centered>
        {NOT_A_VET}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  safety: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.tint },
});
