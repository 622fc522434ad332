import { StyleSheet, View } from 'react-native';

import { space } from '../theme.js';
import Text from './Text.js';

/** `[term, value]` pairs in two columns. With large text each value drops under its term. */
export default function FactLines({ lines }) {
  return lines.map(([term, value]) => (
    <View key={term} style={styles.line}>
      <Text tone="secondary" style={styles.term}>
        {term}
      </Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  term: { minWidth: 104 },
  value: { flexGrow: 1, flexBasis: 180 },
});
