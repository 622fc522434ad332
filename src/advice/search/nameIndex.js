import SearchableMap from 'minisearch/SearchableMap';
import { keysOf, singular, wordsOf } from './spelling.js';

function file(map, key, name) {
  const filed = map.get(key);
  if (filed) filed.push(name);
  else map.set(key, [name]);
}

function namesOf(entry, order) {
  const shownWords = entry.shownNames.map(wordsOf);
  const onShow = new Set(shownWords.flat().map(singular));
  return [...entry.shownNames, ...entry.otherNames].map((text, position) => {
    const words = shownWords[position] ?? wordsOf(text);
    const isShown = words.every((word) => onShow.has(singular(word)));
    return { entry, order, text, words, isShown };
  });
}

/** Files every name of a table whole and by word, in trees that find prefixes and near misses. */
export function indexNames(entries) {
  const byKey = new Map();
  const byWord = new Map();
  for (const name of entries.flatMap(namesOf)) {
    for (const key of keysOf(name.words)) file(byKey, key, name);
    for (const word of name.words) file(byWord, word, name);
  }
  return { byKey: SearchableMap.from(byKey), byWord: SearchableMap.from(byWord) };
}
