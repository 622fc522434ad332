import Field from './Field.js';
import WeightFields from './WeightFields.js';

export default function WeightStep({ form, name }) {
  return (
    <>
      <Field
        question
        label={`How much does ${name} weigh?`}
        hint="A figure from the last vet visit works too: just give its date."
      />
      <WeightFields form={form} />
    </>
  );
}
