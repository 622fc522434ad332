import { LIMITS } from '@forewhisker/schema';

import ChoiceField from './ChoiceField.js';
import CountField from './CountField.js';

const YES_NO = [
  { value: true, title: 'Yes' },
  { value: false, title: 'No' },
];

export default function WaterStep({ form, name }) {
  return (
    <>
      <CountField
        label={`How many water bowls does ${name} have?`}
        hint="Count shared ones too, but not a fountain."
        noun="bowl"
        max={LIMITS.maxWaterBowls}
        {...form.field('waterBowls')}
      />
      <ChoiceField
        label="Is there a water fountain?"
        options={YES_NO}
        {...form.field('hasFountain')}
      />
    </>
  );
}
