import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme.js';

/** One dash for each step. The words beside it say the same to a screen reader. */
export default function StepProgress({ done, total }) {
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dash, index < done && styles.done]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: space.xs, marginVertical: space.xs },
  dash: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.line },
  done: { backgroundColor: colors.primary },
});
