import { StyleSheet } from 'react-native';

import { colors, space } from '../theme.js';
import Announced from './Announced.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** What is wrong with a field or an action, if anything is. */
export default function Problem({ text }) {
  if (!text) return null;
  return (
    <Announced text={text} style={styles.problem}>
      <Icon name="alert-circle" size={18} color={colors.caution} />
      <Text variant="small" tone="caution">
        {text}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: space.xs, width: '100%' },
});
