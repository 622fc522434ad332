import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One choice among a few short `options`, each `{ value, title }`. `quiet` is for view settings. */
export default function Segments({ label, options, value, quiet, onChange }) {
  return (
    <Stack
      wrap
      gap={quiet ? 'none' : 'sm'}
      role="radiogroup"
      aria-label={label}
      style={quiet && styles.track}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !quiet && styles.outlined, isChosen && styles.chosen]}
          >
            <Text variant="strong" tone={isChosen ? 'onPrimary' : 'primary'} centered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.card, backgroundColor: colors.tint },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
  outlined: {
    minWidth: 76,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
