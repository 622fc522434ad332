import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme.js';

/** Anything that can be tapped: thumb-sized, with a role, and dimmed while pressed. */
export default function Touchable({ role = 'button', label, onPress, style, ...props }) {
  // A keyboard's space bar presses only buttons by itself.
  function handleKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, maxWidth: '100%' },
  pressed: { opacity: 0.65 },
});
