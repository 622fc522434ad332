import Chip from '../../components/Chip.js';
import Notice from '../../components/Notice.js';
import Stack from '../../components/Stack.js';
import UnitSwitch from '../../components/UnitSwitch.js';
import useToday from '../../hooks/useToday.js';
import useWeightUnit from '../../hooks/useWeightUnit.js';
import { parseWeight } from '../../utils/parseWeight.js';
import { formatAmount, formatWeight } from '../../utils/weightUnits.js';
import { weightText } from '../weightValues.js';
import DateField from './DateField.js';
import TextField from './TextField.js';

export default function WeightFields({ form }) {
  const today = useToday();
  const [, rememberUnit] = useWeightUnit();
  const { unit, measuredOn } = form.values;
  const { error } = form.field('weight');
  const text = weightText(form.values);
  const suggestion = error && parseWeight(text, unit).suggestion;

  // A figure means nothing without its unit and day, so a draft keeps all three.
  const handleType = (weight) => form.change({ weight, unit, measuredOn });

  function handleUnit(next) {
    form.change({ weight: form.values.weight, unit: next });
    rememberUnit(next);
  }

  return (
    <>
      <Stack>
        <TextField
          label={`Weight in ${unit}`}
          inputMode="decimal"
          end={<UnitSwitch value={unit} onChange={handleUnit} />}
          value={text}
          error={error}
          onChange={handleType}
        />
        {suggestion && (
          <Stack row>
            <Chip
              title={`Use ${formatWeight(suggestion, unit)}`}
              onPress={() => handleType(formatAmount(suggestion, unit))}
            />
          </Stack>
        )}
      </Stack>
      <DateField label="Weighed on" latest={today} {...form.field('measuredOn')} />
      <Notice
        icon="lightbulb-outline"
        text="No pet scales? Weigh yourself with and without your cat, and enter the difference. Kitchen scales suit a small kitten."
      />
    </>
  );
}
