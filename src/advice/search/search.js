import { isIncidental, isKindOfPlant, quotedWords } from './labelWords.js';
import {
  coversQuery,
  liesInside,
  longerNames,
  misspeltNames,
  unfinishedNames,
  wholeNames,
} from './matches.js';
import { rankRows } from './ranking.js';
import { withoutFalseComfort } from './reassurance.js';
import { wordsOf } from './spelling.js';

const MAX_CHARACTERS = 300;
const MAX_WORDS = 40;
const MAX_LABEL_WORDS = 12;
const MAX_GUESSED_WORDS = 6;

function readQuery(text) {
  const start = text.trim().slice(0, MAX_CHARACTERS);
  const words = wordsOf(start).slice(0, MAX_WORDS);
  const isPassage = start.length === MAX_CHARACTERS || words.length > MAX_LABEL_WORDS;
  return { words, quoted: quotedWords(start), isPassage };
}

/** "Peace lily" holds the name "lily", but does not mean it. */
function outermost(matches) {
  return matches.filter((match) => !matches.some((other) => liesInside(match, other)));
}

function guesses(index, query) {
  const { words } = query;
  if (words.length > MAX_GUESSED_WORDS) return [];
  const matches = [...misspeltNames(index, words), ...unfinishedNames(index, words)];
  return outermost(withoutFalseComfort(matches, query));
}

function findMatches(index, query) {
  const { words } = query;
  const whole = outermost(withoutFalseComfort(wholeNames(index, words), query));
  const typed = withoutFalseComfort([...whole, ...longerNames(index, words)], query);
  if (typed.some((match) => coversQuery(match, words))) return typed;

  const isRead = ({ from, to }) => whole.some((match) => match.from <= from && to <= match.to);
  return [...typed, ...guesses(index, query).filter((guess) => !isRead(guess))];
}

function findRows(index, query) {
  const { words } = query;
  if (words.length === 0) return [];
  const matches = findMatches(index, query);
  if (matches.length > 0 || words.length === 1) return rankRows(matches, words);

  // "Large indoor palm" names no plant, but it can still list the palms.
  const essential = words.filter((word) => !isIncidental(word));
  const isKindAlone = essential.length === 1 && isKindOfPlant(essential[0]);
  return isKindAlone ? findRows(index, { ...query, words: essential }) : [];
}

/** The rows of an index that a text names, best first. */
export function search(index, text) {
  return findRows(index, readQuery(text));
}
