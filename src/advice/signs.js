import { oldestFirst } from '../utils/sorting.js';
import { SIGNS } from './library.js';

const NEWER_SIGN = {
  label: 'An urgent sign ticked on another phone',
  why: 'Update Forewhisker on this phone to read which.',
};

export function describeSign(code, tickedAt) {
  return { ...(SIGNS.get(code) ?? NEWER_SIGN), code, tickedAt };
}

/** Each sign of some urgent checks once, oldest first, with the time at which it was first ticked. */
export function signsOf(checks) {
  const signs = new Map();
  for (const check of oldestFirst(checks, 'createdAt')) {
    for (const code of check.signs) {
      if (!signs.has(code)) signs.set(code, describeSign(code, check.createdAt));
    }
  }
  return [...signs.values()];
}
