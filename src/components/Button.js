import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

// The last three are for use on the red and on the deep gradient.
const TONES = {
  filled: 'onPrimary',
  outline: 'primary',
  plain: 'primary',
  urgent: 'onPrimary',
  inverse: 'urgent',
  inverseOutline: 'onPrimary',
  inversePlain: 'onPrimary',
};

/** `label` is the name for a screen reader, where `title` alone would not say enough. */
export default function Button({
  title,
  label,
  icon,
  kind = 'filled',
  small,
  grow,
  busy,
  disabled,
  onPress,
}) {
  const tone = TONES[kind];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[styles.button, small && styles.small, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={colors[tone]} />
      )}
      <Text variant={small ? 'strong' : 'heading'} tone={tone} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  small: { gap: space.xs, minHeight: sizes.touch, paddingHorizontal: space.md },
  grow: { flexGrow: 1 },
  filled: { backgroundColor: colors.primary },
  outline: { borderWidth: 2, borderColor: colors.primary },
  plain: { paddingHorizontal: space.sm },
  urgent: { backgroundColor: colors.urgent },
  inverse: { backgroundColor: colors.surface },
  inverseOutline: { borderWidth: 2, borderColor: colors.surface },
});
