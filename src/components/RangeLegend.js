import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme.js';
import { describeRange } from '../utils/weightUnits.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function RangeLegend({ range, unit }) {
  return (
    <Stack row>
      <View style={styles.swatch} />
      <Text variant="small" tone="mintText">
        {describeRange(range, unit)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: space.lg,
    height: space.md,
    borderWidth: 1,
    borderColor: colors.mint,
    backgroundColor: colors.band,
  },
});
