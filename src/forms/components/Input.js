import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, space, type } from '../../theme.js';

/** A text box, with room for something at its `start` and its `end`. */
export default function Input({
  label,
  invalid,
  variant,
  start,
  end,
  onChange,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, invalid && styles.invalid, isFocused && styles.focused]}>
      {start && <View style={styles.start}>{start}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.placeholder}
        autoComplete="off"
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline, variant && type[variant]]}
        {...props}
      />
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.caution },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  // The box draws the focus ring, around its icon and button too.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...type.input,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
  start: { paddingLeft: space.md },
});
