// A match is `{ name, fit, from, to }`: how a name fits the query's words from `from` up to `to`.
import { treeOf } from './nameIndex.js';
import { keysOf, singular } from './spelling.js';

/** A `slip` is one wrong letter. A `guess` is further off, or was spelt well as something else. */
export const FIT = { whole: 0, slip: 1, guess: 2, beginning: 3, someWords: 4 };

const MAX_NAME_WORDS = 6;
const MAX_MISSPELT_WORDS = 3;
// Short words lie too close together: "polly" is a variety, not a slip for "holly".
const MIN_LETTERS = {
  slipAlone: 4,
  slipInLabel: 6,
  slipInBeginning: 6,
  twoSlips: 9,
  beginningInLabel: 4,
};

const namesUnder = (tree, prefix) => [...tree.atPrefix(prefix).values()].flat();
const matchesOf = (names, fit, from, to) => names.map((name) => ({ name, fit, from, to }));

function runsOf(words, longest) {
  const runs = words.length > longest ? [[0, words.length]] : [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(from + longest, words.length); to++) {
      runs.push([from, to]);
    }
  }
  return runs;
}

/** Names that stand whole in the query: "pothos" in "Manjula Pothos". */
export function wholeNames({ byKey }, words) {
  return runsOf(words, MAX_NAME_WORDS).flatMap(([from, to]) => {
    const names = keysOf(words.slice(from, to)).flatMap((key) => byKey.get(key) ?? []);
    return matchesOf(names, FIT.whole, from, to);
  });
}

/** Names that hold all of the query: "peace li" begins one, and "palm" is a word of many. */
export function longerNames({ byKey, byWord }, words) {
  const begun = keysOf(words.slice(0, -1)).flatMap((key) => namesUnder(byKey, key + words.at(-1)));
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  const others = words.filter((word) => word !== longest).map(singular);
  const sharing = [...namesUnder(byWord, longest), ...(byWord.get(singular(longest)) ?? [])].filter(
    (name) => others.every((typed) => name.words.some((word) => word.startsWith(typed))),
  );
  return [
    ...matchesOf(begun, FIT.beginning, 0, words.length),
    ...matchesOf(sharing, FIT.someWords, 0, words.length),
  ];
}

/** One-word names that a label's unfinished last word begins: "Manjula Poth". */
export function unfinishedNames({ byWord }, words) {
  const last = words.at(-1);
  if (last.length < MIN_LETTERS.beginningInLabel || byWord.has(last)) return [];
  const names = namesUnder(byWord, last).filter((name) => name.words.length === 1);
  return matchesOf(names, FIT.beginning, words.length - 1, words.length);
}

const namesNear = (tree, key, edits) =>
  [...tree.fuzzyGet(key, edits).values()].flatMap(([names]) => names);

// The tree counts two swapped letters as two edits, but a thumb makes them as one slip.
function namesOneSlipFrom(tree, key) {
  const swaps = Array.from(
    key.slice(1),
    (letter, at) => key.slice(0, at) + letter + key[at] + key.slice(at + 2),
  );
  return [...namesNear(tree, key, 1), ...swaps.flatMap((swap) => tree.get(swap) ?? [])];
}

function namesRoughlyLike(tree, word) {
  if (word.length < MIN_LETTERS.slipInBeginning) return [];
  const near = word.length < MIN_LETTERS.twoSlips ? [] : namesNear(tree, word, 2);
  if (near.length > 0) return near;

  // "Philadend" is both misspelt and unfinished, so it is held against names cut to its length.
  const names = namesUnder(tree, word[0]).filter((name) => name.words.length === 1);
  const beginnings = treeOf(names, (name) => [name.words[0].slice(0, word.length)]);
  return namesOneSlipFrom(beginnings, word);
}

/** Names that the query, or a run of its words, misspells. */
export function misspeltNames({ byKey, byWord }, words) {
  return runsOf(words, MAX_MISSPELT_WORDS).flatMap(([from, to]) => {
    const run = words.slice(from, to);
    const key = run.join('');
    const isAlone = run.length === words.length;
    if (key.length < (isAlone ? MIN_LETTERS.slipAlone : MIN_LETTERS.slipInLabel)) return [];
    if (byWord.has(key)) return [];

    const names = namesOneSlipFrom(byKey, key);
    if (names.length === 0 && words.length === 1) {
      return matchesOf(namesRoughlyLike(byKey, key), FIT.guess, from, to);
    }
    const isSpeltWell = run.every((word) => byWord.has(word));
    return matchesOf(names, isSpeltWell ? FIT.guess : FIT.slip, from, to);
  });
}

export const coversQuery = ({ from, to }, words) => to - from === words.length;

export const liesInside = (inner, outer) =>
  outer.from <= inner.from && inner.to <= outer.to && inner.to - inner.from < outer.to - outer.from;
