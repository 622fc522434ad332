import { StyleSheet, View } from 'react-native';

import { severities, space } from '../theme.js';
import AdviceHeading from './AdviceHeading.js';
import Button from './Button.js';
import Card from './Card.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Why from './Why.js';

export default function AdviceCard({ recommendation, disabled, onClose, onOpen }) {
  const button = (title) => ({ title, label: `${title}: ${recommendation.title}`, small: true });
  return (
    <Card
      role="article"
      aria-label={recommendation.title}
      stripe={severities[recommendation.severity].fill}
      style={styles.card}
    >
      <AdviceHeading recommendation={recommendation} level={2} />
      <Text>{recommendation.action}</Text>
      <Why recommendation={recommendation} />
      <Stack wrap gap="xs">
        <Button
          {...button('Done')}
          icon="check"
          disabled={disabled}
          onPress={() => onClose('done')}
        />
        <Button
          {...button('Not relevant')}
          kind="plain"
          disabled={disabled}
          onPress={() => onClose('dismissed')}
        />
        <View style={styles.end}>
          <Button {...button('Details')} kind="plain" onPress={onOpen} />
        </View>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs + space.xxs, paddingVertical: space.sm + space.xxs },
  end: { marginLeft: 'auto' },
});
