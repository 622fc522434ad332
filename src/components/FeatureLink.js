import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, space } from '../theme.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const ACROSS = { start: [0, 0], end: [1, 0], colors: [gradients.deep[0], gradients.deep.at(-1)] };

export default function FeatureLink({ icon, title, text, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <LinearGradient {...ACROSS} style={styles.link}>
        <IconTile icon={icon} tint={colors.surface} />
        <Stack fill gap="none">
          <Text variant="heading" tone="onPrimary">
            {title}
          </Text>
          <Text variant="small" tone="onPrimary">
            {text}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={colors.onPrimary} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
  },
});
