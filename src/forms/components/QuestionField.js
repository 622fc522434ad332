import IconTile from '../../components/IconTile.js';
import OptionRow from '../../components/OptionRow.js';
import Stack from '../../components/Stack.js';
import Field from './Field.js';

/** A step's one question, answered from `options` of `{ value, title, text, icon }`. */
export default function QuestionField({ label, options, value, onChange, ...props }) {
  return (
    <Field label={label} question {...props}>
      <Stack role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.title}
            details={[option.text]}
            badge={<IconTile icon={option.icon} />}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}
