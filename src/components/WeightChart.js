import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import { sizes, space } from '../theme.js';
import { layOutChart } from '../utils/chartLayout.js';
import { chartShapes } from '../utils/chartShapes.js';
import { counted } from '../utils/words.js';

const SHAPES = { circle: Circle, line: Line, path: Path, rect: Rect, text: Text };
const HEIGHT = 190;

/** Weights on a true time axis. A tap selects the nearest entry. */
export default function WeightChart({ entries, range, unit, selected, onSelect }) {
  // Starts at the width of a card's inside, so the first frame is already right.
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, sizes.content) - 4 * space.md);
  const chart = useMemo(
    () => layOutChart({ entries, range, unit, width, height: HEIGHT }),
    [entries, range, unit, width],
  );

  function handleTap({ nativeEvent: { locationX, locationY } }) {
    const distance = ({ x, y }) => Math.hypot(x - locationX, (y - locationY) / 4);
    onSelect(chart.points.reduce((a, b) => (distance(b) < distance(a) ? b : a)).entry);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Weight chart of ${counted(entries.length, 'entry', 'entries')}, also listed below`}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.round(layout.width) || width)}
      onStartShouldSetResponder={() => Boolean(onSelect)}
      onResponderRelease={handleTap}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          {chartShapes(chart, selected).map(({ shape, ...props }, index) => {
            const Shape = SHAPES[shape];
            return <Shape key={index} {...props} />;
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
