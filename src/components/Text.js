import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, type } from '../theme.js';

/** Text in one of the theme's sizes and colours. A `level` makes it a heading. */
export default function Text({
  variant = 'body',
  tone = 'text',
  level,
  centered,
  style,
  ...props
}) {
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[styles.text, variants[variant], tones[tone], centered && styles.centered, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(type);

const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
