import { colors } from '../theme.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function IconLine({ icon, text }) {
  return (
    <Stack row gap="xs">
      <Icon name={icon} size={16} color={colors.secondary} />
      <Text variant="small" tone="secondary">
        {text}
      </Text>
    </Stack>
  );
}
