import { DIET_WORDS } from '../../utils/profileWords.js';
import QuestionField from './QuestionField.js';

const OPTIONS = [
  { value: 'dry', text: 'Kibble or biscuits', icon: 'grain' },
  { value: 'wet', text: 'Pouches, tins or trays', icon: 'fish' },
  { value: 'mixed', text: 'Some dry and some wet', icon: 'bowl-mix-outline' },
  { value: 'raw', text: 'Bought or made at home', icon: 'food-steak' },
  { value: 'homecooked', text: 'From your own recipe', icon: 'pot-steam-outline' },
].map((option) => ({ ...option, title: DIET_WORDS[option.value] }));

export default function DietStep({ form, name }) {
  return (
    <QuestionField
      label={`What does ${name} eat?`}
      hint="Choose what is closest on most days. Treats do not count."
      options={OPTIONS}
      {...form.field('diet')}
    />
  );
}
