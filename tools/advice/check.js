import { counted } from '../../src/utils/words.js';
import { checkLinks } from './checkLinks.js';
import { checkReach } from './checkReach.js';
import { checkRules } from './checkRules.js';
import { checkShapes } from './checkShapes.js';
import { checkWording } from './checkWording.js';
import { describeFault } from './faults.js';
import { InputError } from './InputError.js';
import { checkVersions } from './versions.js';

/** Every fault in the content, as `{ file, item, field, message }`. */
export function findFaults(content) {
  // The later checks rely on sound shapes, and running a condition relies on sound rules.
  const misshapen = checkShapes(content);
  if (misshapen.length > 0) return misshapen;
  const broken = checkRules(content);
  const items = content.advice.items.filter(
    ({ code }) => !broken.some(({ item }) => item === code),
  );
  return [
    ...broken,
    ...checkLinks(content),
    ...checkReach({ ...content, advice: { items } }),
    ...checkWording(content),
    ...checkVersions(content),
  ];
}

export function check(args, content) {
  if (args.length > 0)
    throw new InputError('This command takes no file: it reads src/advice/content.');
  const faults = findFaults(content);
  const summary = `${counted(faults.length, 'fault')} in ${counted(content.advice.items.length, 'advice item')} and their tables.`;
  return {
    data: faults,
    text: () => [...faults.map(describeFault), summary].join('\n'),
    hasFaults: faults.length > 0,
  };
}
