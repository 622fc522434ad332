import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, space } from '../theme.js';
import Text from './Text.js';

/** The app's own dialog. It is open for as long as it is rendered. */
export default function Dialog({ title, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.dialog}>
          <Text variant="title" tone="primary" level={2}>
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2 * space.xxl,
  },
  dialog: {
    gap: space.md,
    width: '100%',
    maxWidth: sizes.dialog,
    padding: space.lg + space.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
