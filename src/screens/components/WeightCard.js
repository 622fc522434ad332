import { useMemo, useState } from 'react';

import { compareEntries, dailyEntries } from '../../advice/weightTrend.js';
import Card from '../../components/Card.js';
import RangeLegend from '../../components/RangeLegend.js';
import Segments from '../../components/Segments.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import UnitSwitch from '../../components/UnitSwitch.js';
import WeightChart from '../../components/WeightChart.js';
import useToday from '../../hooks/useToday.js';
import useWeightUnit from '../../hooks/useWeightUnit.js';
import { formatDay } from '../../utils/dateFormats.js';
import { shiftMonths } from '../../utils/days.js';
import { formatWeight } from '../../utils/weightUnits.js';

const ALL = 0;
const PERIODS = [
  { value: 3, title: '3 months' },
  { value: 12, title: '1 year' },
  { value: ALL, title: 'All' },
];

/** The chart, with the latest or the tapped weight above it. `weights` are newest first. */
export default function WeightCard({ weights, range, isKitten }) {
  const today = useToday();
  const [unit, setUnit] = useWeightUnit();
  const [months, setMonths] = useState(weights[0].measuredOn >= shiftMonths(today, -12) ? 12 : ALL);
  const [tapped, setTapped] = useState();

  const entries = useMemo(() => {
    const since = months === ALL ? '' : shiftMonths(today, -months);
    return dailyEntries(weights.filter(({ measuredOn }) => measuredOn >= since)).sort(
      compareEntries,
    );
  }, [weights, months, today]);
  const shown = entries.includes(tapped) ? tapped : weights[0];

  return (
    <Card>
      <Stack wrap spread>
        <Stack gap="none" role="status">
          <Text variant="figure" tone="primary">
            {formatWeight(shown.kg, unit)}
          </Text>
          <Text variant="small" tone="secondary">
            on {formatDay(shown.measuredOn)}
          </Text>
        </Stack>
        <UnitSwitch value={unit} onChange={setUnit} />
      </Stack>
      {entries.length > 0 ? (
        <WeightChart
          entries={entries}
          range={range}
          unit={unit}
          selected={shown}
          onSelect={setTapped}
        />
      ) : (
        <Text tone="secondary">
          No weights in this period. Choose a longer one, or add today’s.
        </Text>
      )}
      {range && entries.length > 0 && <RangeLegend range={range} unit={unit} />}
      {isKitten && (
        <Text variant="small" tone="secondary">
          Kittens have no ideal range yet. What matters is a line that keeps rising.
        </Text>
      )}
      <Segments label="Period" options={PERIODS} value={months} onChange={setMonths} quiet />
    </Card>
  );
}
