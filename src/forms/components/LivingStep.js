import QuestionField from './QuestionField.js';

const OPTIONS = [
  {
    value: 'indoor',
    title: 'Indoor',
    text: 'A netted balcony or run counts too',
    icon: 'sofa-outline',
  },
  { value: 'outdoor', title: 'Outdoor', text: 'Seldom or never comes in', icon: 'pine-tree' },
  { value: 'both', title: 'Both', text: 'Comes and goes', icon: 'door-open' },
];

export default function LivingStep({ form, name }) {
  return (
    <QuestionField
      label={`Where does ${name} live?`}
      hint="Each way of life has its own things to watch for."
      options={OPTIONS}
      {...form.field('living')}
    />
  );
}
