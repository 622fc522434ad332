import { StyleSheet, View } from 'react-native';

import { space } from '../theme.js';
import Text from './Text.js';

export default function Bullets({ lines }) {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line) => (
        <View key={line} role="listitem" style={styles.line}>
          <Text aria-hidden tone="mintText" style={styles.bullet}>
            •
          </Text>
          <Text>{line}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  bullet: { flexShrink: 0 },
});
