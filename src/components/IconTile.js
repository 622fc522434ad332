import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme.js';
import Icon from './Icon.js';

export default memo(function IconTile({ icon, ink = colors.primary, tint = colors.tint }) {
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} color={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { padding: 7, borderRadius: radii.pill },
});
