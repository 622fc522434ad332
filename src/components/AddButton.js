import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../theme.js';
import IconButton from './IconButton.js';

export default function AddButton({ label, onPress }) {
  return <IconButton icon="plus" size={32} label={label} onPress={onPress} style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.addButton,
    height: sizes.addButton,
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
