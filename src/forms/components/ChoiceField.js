import Segments from '../../components/Segments.js';
import Field from './Field.js';

export default function ChoiceField({ label, hint, error, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Segments label={label} {...props} />
    </Field>
  );
}
