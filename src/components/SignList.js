import { formatMoment } from '../utils/moments.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** Ticked urgent signs: when, what, why it cannot wait, and what to do meanwhile. */
export default function SignList({ signs, today }) {
  return (
    <Stack gap="lg">
      {signs.map(({ code, label, why, firstAid, tickedAt }) => (
        <Stack key={code} gap="xs">
          <Text variant="heading">{label}</Text>
          <Text tone="secondary">{why}</Text>
          {firstAid && <Text variant="strong">{firstAid}</Text>}
          <Text variant="small" tone="secondary">
            {formatMoment(tickedAt, today)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
