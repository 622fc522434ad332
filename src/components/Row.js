import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One line of a list in a card. `divided` rules it off from the line above. */
export default function Row({
  icon,
  title,
  text,
  label,
  divided,
  endIcon = 'chevron-right',
  onPress,
  ...props
}) {
  return (
    <View style={divided && styles.divided}>
      <Touchable label={label} onPress={onPress} style={styles.row} {...props}>
        {icon && <IconTile icon={icon} />}
        <Stack fill gap="xxs">
          <Text variant="strong">{title}</Text>
          {Boolean(text) && (
            <Text variant="small" tone="secondary">
              {text}
            </Text>
          )}
        </Stack>
        <Icon name={endIcon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  divided: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
});
