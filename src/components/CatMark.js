import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { catMarkPaths } from '../assets/catMark.js';
import { coats } from '../theme.js';

/** The cat mark on its tile. A cat's id picks a coat, which is then the same on every phone. */
export default memo(function CatMark({ catId, size, ground }) {
  const coat = coats[catId ? 1 + (parseInt(catId.slice(-4), 16) % (coats.length - 1)) : 0];
  const tile = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[styles.tile, tile, { backgroundColor: ground ?? coat.ground }]}>
      <Svg width={size * 0.88} height={size * 0.88} viewBox="0 0 100 100">
        {catMarkPaths(coat).map((path) => (
          <Path key={path.d} strokeLinecap="round" {...path} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
