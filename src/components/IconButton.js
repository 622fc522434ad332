import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, color, size = 24, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
