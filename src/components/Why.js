import { firstSentence } from '../utils/words.js';
import Text from './Text.js';

/** A card's reason, and the first sentence of its mechanism, which is written to stand alone. */
export default function Why({ recommendation: { reason, mechanism } }) {
  return (
    <Text variant="small" tone="secondary">
      <Text variant="smallStrong" tone="primary">
        Why
      </Text>{' '}
      {reason} {firstSentence(mechanism)}
    </Text>
  );
}
