import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { sizes, space } from '../theme.js';

/** The frame of a screen that is one colour from edge to edge and has no header. */
export default function FullPage({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[styles.page, style]}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: sizes.dialog + 2 * space.xxl,
    padding: space.lg,
  },
});
