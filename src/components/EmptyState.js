import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, space } from '../theme.js';
import Button from './Button.js';
import CatMark from './CatMark.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** Says why there is nothing to show, and what to do next. `action` is a button's props. */
export default function EmptyState({ icon, title, text, busy, action }) {
  return (
    <View style={styles.state}>
      <View>
        <CatMark size={112} />
        <View style={styles.badge}>
          {busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name={icon} />}
        </View>
      </View>
      <Text variant="title" tone="primary" level={2} centered style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" centered>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  badge: {
    position: 'absolute',
    right: -space.md,
    bottom: -space.sm,
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  title: { marginTop: space.sm },
});
