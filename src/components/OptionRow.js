import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

/** A row to tick or choose, with quieter `details` under its title and a `badge` at its end. */
export default function OptionRow({
  role = 'checkbox',
  title,
  details = [],
  badge,
  checked,
  plain,
  onPress,
}) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon name={MARKS[role][Number(checked)]} size={24} />
      <Stack wrap fill gap="xs">
        <Stack gap="none" style={styles.words}>
          <Text variant={plain ? 'lead' : 'heading'}>{title}</Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="small" tone="secondary">
              {detail}
            </Text>
          ))}
        </Stack>
        {badge}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
