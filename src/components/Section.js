import Card from './Card.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A card under an icon and a heading. */
export default function Section({ icon, title, style, children }) {
  return (
    <Card style={style}>
      <Stack row>
        <Icon name={icon} size={20} />
        <Text variant="heading" tone="primary" level={2}>
          {title}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
