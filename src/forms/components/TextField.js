import Field from './Field.js';
import Input from './Input.js';

export default function TextField({ label, hint, optional, error, ...props }) {
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <Input label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}
