import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, radii, shadows, sizes, space } from '../theme.js';
import IconButton from './IconButton.js';
import Text from './Text.js';

/** The gradient and its white card. `picture` goes before the title, and `children` under it. */
export default function Header({ title, subtitle, picture, actions, onBack, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.ground, { paddingTop: top + space.md }]}
    >
      <View style={[styles.card, !onBack && styles.noBack]}>
        {onBack && <IconButton icon="chevron-left" size={30} label="Go back" onPress={onBack} />}
        {picture && <View style={styles.picture}>{picture}</View>}
        <View style={[styles.words, !actions && styles.last]}>
          <Text variant="title" tone="primary" level={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="small" tone="secondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {actions}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: {
    padding: space.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content - 2 * space.md,
    minHeight: 68,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  noBack: { paddingLeft: space.md },
  picture: { marginRight: space.md },
  last: { paddingRight: space.md },
  words: { flex: 1, gap: space.xxs, paddingRight: space.xs },
});
