import { StyleSheet, View } from 'react-native';

import { space } from '../theme.js';

/**
 * Children with a gap between them: in a column, in a `row`, or in a row that may `wrap`, which
 * keeps large text from being cut off. `fill` takes the room that its siblings leave.
 */
export default function Stack({ gap = 'sm', row, wrap, spread, fill, style, ...props }) {
  return (
    <View
      style={[
        gaps[gap],
        (row || wrap) && styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});
