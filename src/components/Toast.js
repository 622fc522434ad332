import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Announced from './Announced.js';
import Button from './Button.js';
import IconButton from './IconButton.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function Toast({ text, onUndo, onClose }) {
  return (
    <Announced text={text} role="status" style={styles.toast}>
      <Text variant="small" tone="onPrimary" style={styles.words}>
        {text}
      </Text>
      <Stack row gap="none">
        {onUndo && <Button title="Undo" kind="inversePlain" small onPress={onUndo} />}
        <IconButton
          icon="close"
          size={18}
          color={colors.onPrimary}
          label="Hide message"
          onPress={onClose}
        />
      </Stack>
    </Announced>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: space.sm,
    paddingLeft: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
  words: { flexGrow: 1, flexBasis: 160, paddingVertical: space.sm },
});
