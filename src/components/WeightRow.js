import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import { formatDay } from '../utils/dateFormats.js';
import { formatAmount, formatWeight, toGrams } from '../utils/weightUnits.js';
import Icon from './Icon.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One entry of a list that reads as a single card, with its change from the `previous` one. */
export default function WeightRow({ entry, previous, isFirst, unit, onPress }) {
  const grams = previous ? toGrams(entry.kg) - toGrams(previous.kg) : 0;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isFirst && styles.first, !previous && styles.last]}
    >
      <Text>{formatDay(entry.measuredOn)}</Text>
      <Stack wrap>
        {grams !== 0 && (
          <Text variant="small" tone="secondary">
            {grams > 0 ? '+' : '−'}
            {formatAmount(Math.abs(grams) / 1000, unit)}
          </Text>
        )}
        <Text variant="strong">{formatWeight(entry.kg, unit)}</Text>
        <Icon name="chevron-right" size={20} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    padding: space.md,
    paddingVertical: space.md + space.xxs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
