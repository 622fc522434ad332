import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A small suggestion to take or, when `chosen`, a choice to take back. */
export default function Chip({ title, chosen, onPress }) {
  return (
    <Touchable
      label={chosen ? `Remove ${title}` : undefined}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="label" tone={chosen ? 'onPrimary' : 'primary'}>
        {title}
      </Text>
      {chosen && <Icon name="close" size={16} color={colors.onPrimary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.header,
    backgroundColor: colors.tint,
  },
  chosen: { paddingRight: space.md, backgroundColor: colors.primary },
});
