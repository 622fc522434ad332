import { StyleSheet } from 'react-native';

import { colors, severities, space } from '../theme.js';
import Announced from './Announced.js';
import Button from './Button.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Why from './Why.js';

/** The urgent item under its red banner. `onCall` is given when the cat has a vet's number. */
export default function UrgentCard({ recommendation, disabled, onCall, onClose, onOpen }) {
  const { title } = recommendation;
  const plain = (name) => ({ title: name, label: `${name}: ${title}`, kind: 'plain', small: true });
  return (
    <Card role="article" aria-label={title} style={styles.card}>
      <Announced text={title} style={styles.banner}>
        <Icon name={severities.urgent.icon} size={28} color={colors.onPrimary} />
        <Text variant="title" tone="onPrimary" level={2}>
          {title}
        </Text>
      </Announced>
      <Stack style={styles.body}>
        <Text variant="strong">{recommendation.action}</Text>
        <Why recommendation={recommendation} />
        {onCall && <Button title="Call your vet" icon="phone" kind="urgent" onPress={onCall} />}
        <Stack wrap spread gap="xs">
          <Button
            {...plain('Done')}
            icon="check"
            disabled={disabled}
            onPress={() => onClose('done')}
          />
          <Button
            {...plain('Not relevant')}
            disabled={disabled}
            onPress={() => onClose('dismissed')}
          />
          <Button {...plain('Details')} onPress={onOpen} />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: 2, borderColor: colors.urgent },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: colors.urgent,
  },
  body: { padding: space.md, paddingBottom: space.xs },
});
