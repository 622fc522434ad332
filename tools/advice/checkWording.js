import { PLACEHOLDER } from '../../src/advice/wording.js';
import { firstSentence } from '../../src/utils/words.js';
import { faultsIn } from './faults.js';
import { FILLED_FIELDS, variantsOf } from './rules.js';

const LONGEST_FIRST_SENTENCE = 100;

const THIS_CAT = String.raw`(\{name\}|\{they\}|\b(your|this) (cat|kitten)|\bs?he)`;
const HEDGE = '( (may|might|could|must|probably|likely|already|now))*';
const ILLNESS = String.raw`\w*(disease|diabet|itis|osis|a?emi[ac]|pathy|failure|infect|cancer|tumou?r|block|stones|cysts|asthma|thyroid|hypertension|dysplasia|deficiency|poison|dehydrat|obes|overweight|underweight|worms)\w*|fat|ill|sick|hcm|pkd|ckd`;

const BANNED = {
  'blames the owner':
    /\b(you(['’]ve| have| are)? (should|shouldn['’]t|ought|must|fail\w*|forgot\w*|never|let)|your fault|neglect\w*|careless\w*|irresponsible|cruel\w*|bad owner|over-?f(ed|eeding)|lazy)\b/i,
  diagnoses: new RegExp(
    String.raw`${THIS_CAT}${HEDGE} ((has|have|is|be)( \w+){0,3} (${ILLNESS})\b|(is |be )?suffer\w*)|\bdiagnos\w+`,
    'i',
  ),
};

const PROSE = [
  'title',
  'tips',
  'watchFor',
  'whenToCall',
  'safetyFacts',
  'askVet',
  'label',
  'why',
  'firstAid',
  'note',
];

function* textsOf(item) {
  for (const field of PROSE) {
    for (const text of [item[field] ?? []].flat()) yield [field, text];
  }
  for (const field of FILLED_FIELDS) {
    for (const { text } of variantsOf(item[field] ?? [])) yield [field, text];
  }
  if (item.reminder) yield ['reminder', item.reminder.title];
}

function* faultsOfText(field, text) {
  for (const [offence, pattern] of Object.entries(BANNED)) {
    const [phrase] = text.match(pattern) ?? [];
    if (phrase) yield `"${phrase}" ${offence}`;
  }
  const unfilled = FILLED_FIELDS.includes(field) ? text.replace(PLACEHOLDER, '') : text;
  if (/[{}]/.test(unfilled)) yield 'has braces that will not be filled in';
  if (field === 'reminder' && /vaccin|booster|\bjab/i.test(text))
    yield 'suggests a vaccination schedule';

  if (field !== 'mechanism') return;
  const sentences = `${text} `.split('. ').length - 1;
  if (sentences < 2 || sentences > 4) yield 'must be two to four sentences';
  if (firstSentence(text).length > LONGEST_FIRST_SENTENCE) {
    yield `has a first sentence of over ${LONGEST_FIRST_SENTENCE} characters`;
  }
}

/** Phrases that blame or diagnose, and other breaches of the wording rules. */
export function checkWording(content) {
  return ['advice', 'urgent-signs', 'plants', 'breeds'].flatMap((file) =>
    faultsIn(content, file, function* (item) {
      for (const [field, text] of textsOf(item)) {
        for (const message of faultsOfText(field, text)) yield [field, message];
      }
      if (item.topic === 'diet' && !item.safetyFacts)
        yield ['safetyFacts', 'is needed on an item about diet'];
    }),
  );
}
