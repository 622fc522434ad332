import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, space } from '../theme.js';
import Touchable from './Touchable.js';

/** A white card, with a coloured `stripe` if given. With `onPress` the whole card is one button. */
export default function Card({ stripe, style, children, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, stripe && styles.striped, style]} {...props}>
      {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      {children}
    </Surface>
  );
}

const STRIPE = 6;

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  striped: { paddingLeft: space.md + STRIPE },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
});
