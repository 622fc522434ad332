import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A calm line on a tint, with an optional `action` (a button's props). */
export default function Notice({ icon, text, caution, strong, action }) {
  const tone = caution ? 'caution' : 'primary';
  return (
    <Stack wrap gap="none" role="status" style={[styles.notice, caution && styles.caution]}>
      <Stack row style={styles.words}>
        <Icon name={icon} size={18} color={colors[tone]} />
        <Text variant={strong ? 'label' : 'small'} tone={tone}>
          {text}
        </Text>
      </Stack>
      {action && <Button kind="plain" small {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  caution: { backgroundColor: colors.cautionTint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: space.sm },
});
