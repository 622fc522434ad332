import { StyleSheet } from 'react-native';

import { space } from '../theme.js';
import FootBar from './FootBar.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function UrgentBar({ onPress }) {
  return (
    <FootBar slim>
      <Touchable onPress={onPress} style={styles.link}>
        <Icon name="alarm-light-outline" />
        <Text variant="strong" tone="primary" style={styles.words}>
          Worried? Check urgent signs
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
    </FootBar>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.xs },
  words: { flex: 1 },
});
