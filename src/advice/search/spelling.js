// Names and queries pass through the same folds, so a fold only has to be consistent, not correct.
const RESPELLINGS = {
  aluminum: 'aluminium',
  color: 'colour',
  fuschia: 'fuchsia',
  gray: 'grey',
  haired: 'hair',
  iz: 'is',
  licorice: 'liquorice',
  lill: 'lil',
  mold: 'mould',
  odor: 'odour',
  parlor: 'parlour',
  sulf: 'sulph',
};
const RESPELT = new RegExp(Object.keys(RESPELLINGS).join('|'), 'g');

const IRREGULAR_PLURALS = new Map([
  ['cacti', 'cactus'],
  ['gladioli', 'gladiolus'],
  ['leaves', 'leaf'],
  ['narcissi', 'narcissus'],
  // Pinks are carnations, but not every label with "pink" on it is one.
  ['pinks', 'pinks'],
]);

/** The words of a text, without case, accents, punctuation or US spelling. */
export function wordsOf(text) {
  const plain = text
    .replace(/['‘’ʼ`´™®]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(RESPELT, (spelling) => RESPELLINGS[spelling]);
  return plain.match(/[a-z0-9]+/g) ?? [];
}

/** Keeps the Latin endings -us and -is, so that "iris" meets "irises" and "crocus" "crocuses". */
export function singular(word) {
  if (IRREGULAR_PLURALS.has(word)) return IRREGULAR_PLURALS.get(word);
  if (!word.endsWith('s') && !word.endsWith('ie')) return word;
  return word.replace(/ies?$/, 'y').replace(/(ss|us|is|x|ch|sh|to)es$|([^sui])s$/, '$1$2');
}

/** What a run of words is filed under. With no spaces in it, "fly trap" is "flytrap". */
export function keysOf(words) {
  const asWritten = words.join('');
  const inSingular = words.map(singular).join('');
  return asWritten === inSingular ? [asWritten] : [asWritten, inSingular];
}
