import Segments from '../../components/Segments.js';
import Stack from '../../components/Stack.js';
import useToday from '../../hooks/useToday.js';
import { AGE_UNITS } from '../../utils/parseAge.js';
import { SEX_WORDS } from '../../utils/profileWords.js';
import ChoiceField from './ChoiceField.js';
import DateField from './DateField.js';
import TextField from './TextField.js';

const SEXES = Object.entries(SEX_WORDS).map(([value, title]) => ({ value, title }));
const UNITS = AGE_UNITS.map((value) => ({ value, title: value }));
const NEUTERED = [
  { value: 'yes', title: 'Yes' },
  { value: 'no', title: 'No' },
  { value: 'unknown', title: 'Not sure' },
];
const KNOWN = [
  { value: true, title: 'Rough age' },
  { value: false, title: 'Exact birthday' },
];

export default function BasicsStep({ form }) {
  const today = useToday();
  return (
    <>
      <TextField
        label="Your cat’s name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('name')}
      />
      <ChoiceField label="Sex" options={SEXES} {...form.field('sex')} />
      <ChoiceField label="Neutered or spayed" options={NEUTERED} {...form.field('neutered')} />
      <ChoiceField label="How old" options={KNOWN} quiet {...form.field('birthDateEstimated')} />
      {form.values.birthDateEstimated ? (
        <Stack>
          <TextField
            label="Age"
            inputMode="decimal"
            placeholder="A good guess is fine"
            {...form.field('age')}
          />
          <Segments
            label="Counted in"
            options={UNITS}
            value={form.values.ageUnit}
            onChange={(ageUnit) => form.change({ ageUnit, age: form.values.age })}
          />
        </Stack>
      ) : (
        <DateField
          label="Birth date"
          latest={today}
          placeholder="Day, month and year"
          {...form.field('birthDate')}
        />
      )}
    </>
  );
}
