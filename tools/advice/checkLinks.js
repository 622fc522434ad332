import { MIXED_BREED, UNSURE } from '@forewhisker/schema';

import { faultsIn } from './faults.js';
import { libraryOf } from './profiles.js';

/** Codes that are used twice or lead nowhere. */
export function checkLinks(content) {
  const library = libraryOf(content);
  const groups = content['urgent-signs'].groups.map(({ code }) => code);

  function* missing(field, codes, file) {
    for (const code of codes) {
      if (!library[file].has(code)) yield [field, `"${code}" is not in ${file}.json`];
    }
  }

  const hazard = (file) =>
    function* ({ code, adviceCode, inSentence }) {
      if (code === UNSURE) yield ['code', 'is reserved for "Not sure"'];
      if (!adviceCode) return;
      yield* missing('adviceCode', [adviceCode], 'advice');
      if (!inSentence) yield ['inSentence', 'is needed on a toxic row'];
      const item = library.advice.get(adviceCode);
      if (item && item.covers !== file)
        yield ['adviceCode', `"${adviceCode}" does not cover ${file}`];
    };

  const twice = (file) =>
    function* (item) {
      if (library[file].get(item.code) !== item) yield ['code', 'is used twice'];
    };

  const ofFile = (file, faults) =>
    [...faults].map(([field, message]) => ({ file, item: 'the file', field, message }));

  return [
    ...Object.keys(content).flatMap((file) => faultsIn(content, file, twice(file))),
    ...faultsIn(content, 'advice', (item) => missing('sources', item.sources, 'sources')),
    ...faultsIn(content, 'breeds', (row) => missing('adviceCodes', row.adviceCodes, 'advice')),
    ...faultsIn(content, 'plants', hazard('plants')),
    ...faultsIn(content, 'cleaners', hazard('cleaners')),
    ...faultsIn(content, 'urgent-signs', ({ group }) =>
      groups.includes(group) ? [] : [['group', `"${group}" is not a group`]],
    ),
    ...ofFile('plants', missing('commonest', content.plants.commonest, 'plants')),
    ...ofFile('breeds', missing('items', [MIXED_BREED], 'breeds')),
  ];
}
