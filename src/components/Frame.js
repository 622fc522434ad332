import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme.js';
import { FrameContext } from './FrameContext.js';

const MOST_FIXED_SHARE = 0.5;

/**
 * A screen's header and foot around its `Body`. They stay put unless large text or a low window
 * would leave too little room between them; then they scroll with the body.
 */
export default function Frame({ header, footer, toast, children }) {
  const { left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [heights] = useState(() => new Map());
  const [crampedAt, setCrampedAt] = useState();
  const isCramped = crampedAt === height;

  const fixed = (name, part) =>
    !isCramped && (
      <View
        key={name + height}
        onLayout={({ nativeEvent }) => {
          heights.set(name, nativeEvent.layout.height);
          const total = (heights.get('header') ?? 0) + (heights.get('footer') ?? 0);
          if (total > height * MOST_FIXED_SHARE) setCrampedAt(height);
        }}
      >
        {part}
      </View>
    );

  const isLowest = !footer;
  const roomy = useMemo(() => ({ isLowest }), [isLowest]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      {fixed('header', header)}
      <FrameContext value={isCramped ? { isLowest, header, footer } : roomy}>
        {children}
      </FrameContext>
      {toast}
      {fixed('footer', footer)}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
