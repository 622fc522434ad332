// A wrong "toxic" costs an owner a second look, and a wrong "not known toxic" can cost a cat.
// So any match may warn, but only a convincing one may reassure.
import { disownsLastName, disownsNextName, isIncidental, isKindOfPlant } from './labelWords.js';
import { FIT, coversQuery } from './matches.js';

// Below this, one letter often makes another plant: pilea and picea, pansy and tansy.
const MIN_MISSPELT_LETTERS = 6;

function isPlainSlip({ name, from, to }, { words }) {
  const typed = words.slice(from, to).join('');
  const meant = name.words.join('');
  const keepsEveryLetter = [...meant].every((letter) => typed.includes(letter));
  return keepsEveryLetter || meant.length >= MIN_MISSPELT_LETTERS;
}

/** Whether the words around a name can only be a variety, and not part of another plant's name. */
function keepsItsMeaning({ name, from, to }, { words, quoted }) {
  if (disownsNextName(words[from - 1])) return false;
  if (name.entry.distinctiveNames?.has(name.text.toLowerCase())) return true;
  if (disownsLastName(words[to])) return false;

  const saysNothing = (word) => isIncidental(word) || quoted.includes(word);
  const isPhrase = name.words.length > 1;
  const isBotanical = name.text.toLowerCase() === name.entry.row.botanicalName?.toLowerCase();
  const takesWordsAfter = isBotanical || (isPhrase && isKindOfPlant(name.words.at(-1)));
  return (
    (isPhrase || words.slice(0, from).every(saysNothing)) &&
    (takesWordsAfter || words.slice(to).every(saysNothing))
  );
}

function isConvincing(match, query) {
  if (query.isPassage || match.fit === FIT.guess) return false;
  if (match.fit === FIT.slip && !isPlainSlip(match, query)) return false;
  return coversQuery(match, query.words) || keepsItsMeaning(match, query);
}

const onlySharesWords = ({ name, fit }, { words }) =>
  fit === FIT.someWords && !name.words.every((word) => words.includes(word));

export const reassures = (match) => match.name.entry.isHarmless;

/** Drops each match that could call something harmless by accident. */
export function withoutFalseComfort(matches, query) {
  const kept = matches.filter((match) => !reassures(match) || isConvincing(match, query));
  // "Palm" may list the harmless palms under the toxic ones, but a shared word is no answer alone.
  return kept.every((match) => reassures(match) && onlySharesWords(match, query)) ? [] : kept;
}
