import { singular, wordsOf } from './spelling.js';

function oneOf(list) {
  const words = new Set(list.split(/\s+/));
  return (word = '') => words.has(word) || words.has(singular(word));
}

const isSalesWord = oneOf(`a an and the my of in with x
  plant houseplant flower stem bouquet bunch seed seedling cutting herb succulent
  pot potted planter basket hanging ceramic nursery pack set gift cm inch ft litre
  live fresh cut indoor outdoor assorted mix mixed variegated trailing
  mini miniature small medium large tall xl xxl
  red pink white cream yellow green blue purple`);

/** A word about size, colour or packaging, which does not change what the thing is. */
export const isIncidental = (word) => isSalesWord(word) || /^\d/.test(word);

/** A name that mostly describes something else: "Maranta Lemon Lime", "tabby Persian". */
export const isAlsoDescription =
  oneOf(`apple apricot cherry coffee lavender lemon lime mandarin mint
  jade orange peach plum black white grey ginger tabby calico tortoiseshell tortie tuxedo
  long short hair longhair shorthair rescue`);

/** A word that ends a name, so that what follows it is a variety: "Boston fern Green Lady". */
export const isKindOfPlant = oneOf('plant tree palm fern cactus orchid violet ivy jasmine lily');

/** Words that make a name another plant's: "false aralia", "rose of Jericho", "magnolia vine". */
export const disownsNextName = oneOf('false mock poison not');
export const disownsLastName = oneOf('of de del like leaved vine weed wort');

/** The words of a variety in quotes, as in Rose ‘Peace’. */
export function quotedWords(text) {
  return wordsOf(text.match(/\s['‘"“](.*)/)?.[1] ?? '');
}
