import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, sizes, space } from '../theme.js';
import Stack from './Stack.js';

/** The white bar at the foot of a screen, above the home indicator. */
export default function FootBar({ slim, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Stack wrap style={[styles.content, slim && styles.slim]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.surface, ...shadows.bar },
  content: { width: '100%', maxWidth: sizes.content, padding: space.md },
  slim: { paddingVertical: space.xxs },
});
