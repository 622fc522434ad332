import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';

import { colors } from '../theme.js';

/** A decorative icon. Its box keeps the layout still while the font loads. */
export default memo(function Icon({ name, size = 22, color = colors.primary }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
});
