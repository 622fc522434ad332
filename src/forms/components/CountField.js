import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import { colors, radii, sizes } from '../../theme.js';
import Field from './Field.js';

/** A number from 0 to `max`, of some `noun`. */
export default function CountField({ noun, max, value, onChange, ...props }) {
  const stepper = (step, disabled) => ({
    disabled,
    style: [styles.step, disabled && styles.spent],
    onPress: () => onChange(value + step),
  });
  return (
    <Field question {...props}>
      <Stack row gap="lg" style={styles.counter}>
        <IconButton icon="minus" label={`One ${noun} fewer`} {...stepper(-1, value === 0)} />
        <Text
          variant="display"
          tone="primary"
          role="status"
          aria-live="polite"
          centered
          style={styles.count}
        >
          {value.toLocaleString()}
        </Text>
        <IconButton icon="plus" label={`One ${noun} more`} {...stepper(1, value === max)} />
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  counter: {
    justifyContent: 'center',
    minHeight: 96,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  count: { minWidth: sizes.addButton },
  step: {
    width: 56,
    height: 56,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  spent: { opacity: 0.35 },
});
