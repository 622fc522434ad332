import { StyleSheet } from 'react-native';

import { severities } from '../theme.js';
import IconTile from './IconTile.js';
import Pill from './Pill.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A recommendation's icon, title and severity. */
export default function AdviceHeading({ recommendation: { item, title, severity }, level }) {
  const look = severities[severity];
  return (
    <Stack wrap>
      <Stack row style={styles.title}>
        <IconTile icon={item.icon} ink={look.ink} tint={look.tint} />
        <Text variant="heading" level={level}>
          {title}
        </Text>
      </Stack>
      <Pill {...look} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
