import { memoize } from './memoize.js';

// Each parser of typed text gives `{ value }`, or `{ error }` with a message that names the cause.

const LONGEST_TYPED = 60;

const localDigits = memoize((locale) => {
  const { format } = new Intl.NumberFormat(locale);
  return new Map(Array.from({ length: 10 }, (_, digit) => [format(digit), `${digit}`]));
});

/**
 * A short answer in lower case, with single spaces, no invisible marks and the digits 0 to 9.
 * Anything too long to be one reads as unreadable.
 */
export function tidy(text, locale) {
  if (text.trim().length > LONGEST_TYPED) return '?';
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u061c\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, (character) => localDigits(locale).get(character) ?? character)
    .trim();
}

const AMOUNT = /(\d+(?:\.\d*)?|\.\d+) ?([a-z]*)\.? ?/g;

/** Reads "4,6 kg" or "10 lb 4 oz" as `[{ amount, word }]`. Anything else gives an empty list. */
export function readAmounts(text, locale) {
  const clean = tidy(text, locale).replace(/ ?[.,\u066b] ?(?=\d|$)/g, (mark, at, whole) =>
    /[a-z]/.test(whole[at - 1] ?? '') ? ' ' : '.',
  );
  const parts = [...clean.matchAll(AMOUNT)];
  if (parts.map(([part]) => part).join('') !== clean) return [];
  return parts.map(([, amount, word]) => ({ amount: Number(amount), word }));
}
