import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** A short label on a fill. Spread one of the theme's `severities` into it for a severity. */
export default memo(function Pill({
  label,
  icon,
  fill = colors.mintTint,
  onFill = colors.mintText,
}) {
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={onFill} />}
      <Text variant="label" style={{ color: onFill }}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
