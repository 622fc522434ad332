import { check } from './check.js';
import { checkRules } from './checkRules.js';
import { checkShapes } from './checkShapes.js';
import { describeFault } from './faults.js';
import { find } from './find.js';
import { InputError } from './InputError.js';
import { preview } from './preview.js';
import { record } from './record.js';

const onSoundContent = (command) => (args, content) => {
  const fault = checkShapes(content)[0] ?? checkRules(content)[0];
  if (fault) throw new InputError(describeFault(fault));
  return command(args);
};

/** Each takes its arguments and the content, and gives `{ data, text(), hasFaults }`. */
export const COMMANDS = new Map([
  ['check', check],
  ['record', record],
  ['preview', onSoundContent(preview)],
  ['find', onSoundContent(find)],
]);
