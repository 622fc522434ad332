import SearchableMap from 'minisearch/SearchableMap';
import { keysOf, singular, wordsOf } from './spelling.js';

/** Files names under their keys, in a tree that finds prefixes and near misses. */
export function treeOf(names, keysOfName) {
  const filed = new Map();
  for (const name of names) {
    for (const key of keysOfName(name)) {
      if (filed.has(key)) filed.get(key).push(name);
      else filed.set(key, [name]);
    }
  }
  return SearchableMap.from(filed);
}

function namesOf(entry, order) {
  const shownWords = entry.ownNames.map(wordsOf);
  const onShow = new Set(shownWords.flat().map(singular));
  return [...entry.ownNames, ...entry.otherNames].map((text, position) => {
    const words = shownWords[position] ?? wordsOf(text);
    const isShown = words.every((word) => onShow.has(singular(word)));
    return { entry, order, text, words, isShown };
  });
}

/** Every name of a table's entries, filed whole and word by word. */
export function indexNames(entries) {
  const names = entries.flatMap(namesOf);
  return {
    byKey: treeOf(names, (name) => keysOf(name.words)),
    byWord: treeOf(names, (name) => name.words),
  };
}
