import { fields } from '@forewhisker/schema';

import { formatDay, formatDayOfYear, formatMonth, formatShortDay } from './dateFormats.js';
import { shiftDays } from './days.js';
import { memoize } from './memoize.js';
import { twoDigits } from './moments.js';
import { tidy } from './typedText.js';

const NEARBY = new Map(Object.entries({ yesterday: -1, today: 0, tomorrow: 1 }));
const EXAMPLE = '2024-03-14';

const wordsIn = (text) => text.match(/[^\d\s.,/'’-]+/g) ?? [];

/** Each month's names in English and in the locale, without words that all months share ("de"). */
const monthNames = memoize((locale) => {
  const months = Array.from({ length: 12 }, (_, index) => {
    const day = `2001-${twoDigits(index + 1)}-15`;
    const spellings = [formatDayOfYear(day, locale), formatShortDay(day, locale)];
    return [...spellings, formatDayOfYear(day, 'en')].flatMap((text) =>
      wordsIn(tidy(text, locale)),
    );
  });
  const isShared = (word) => months.every((names) => names.includes(word));
  return { months: months.map((names) => names.filter((word) => !isShared(word))), isShared };
});

function namedMonths(words, locale) {
  const { months, isShared } = monthNames(locale);
  const spells = (word) => (name) => (word.length >= 3 ? name.startsWith(word) : name === word);
  return months.flatMap((names, index) =>
    words.some((word) => !isShared(word) && names.some(spells(word))) ? [index + 1] : [],
  );
}

/** The ways to read the text, each as `[year, month, day]`. */
function readings(clean, locale) {
  const numbers = clean.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ?? clean.match(/\d+/g) ?? [];
  const words = wordsIn(clean);
  const [a, b, c] = numbers;

  if (numbers.length === 2) {
    return namedMonths(words, locale).map((month) =>
      a.length === 4 ? [a, month, b] : [b, month, a],
    );
  }
  if (numbers.length !== 3) return [];
  if (a.length === 4) return [[a, b, c]];
  // Wherever dots are used, the day comes first. Slashes and dashes are used both ways round.
  const dayFirst = [c, b, a];
  return clean.includes('.') && b <= 12 ? [dayFirst] : [dayFirst, [c, a, b]];
}

function fullYear(year, today) {
  if (year.length !== 2) return year;
  return Number(`20${year}`) <= Number(today.slice(0, 4)) + 20 ? `20${year}` : `19${year}`;
}

/** A typed date, such as "10 March 2024", "10.3.24" or "yesterday", as a day. It never guesses. */
export function parseDay(text, today, locale) {
  const clean = tidy(text, locale);
  if (NEARBY.has(clean)) return { value: shiftDays(today, NEARBY.get(clean)) };

  const isDay = (day) => fields.day.safeParse(day).success;
  const spelt = readings(clean, locale).map(
    ([year, month, day]) => `${fullYear(year, today)}-${twoDigits(month)}-${twoDigits(day)}`,
  );
  const days = [...new Set(spelt.filter(isDay))];
  if (days.length === 1) return { value: days[0] };
  if (days.length > 1) {
    const asShown = days.find((day) => tidy(formatDay(day, locale), locale) === clean);
    if (asShown) return { value: asShown };
    const [one, other] = days.map((day) => formatDayOfYear(day, locale));
    return { error: `That could be ${one} or ${other}. Write the month as a word.` };
  }

  const overrun = spelt.find((day) => day.length === 10 && isDay(`${day.slice(0, 8)}01`));
  if (overrun) {
    const month = formatMonth(`${overrun.slice(0, 8)}01`, locale);
    return { error: `${month} has no day ${Number(overrun.slice(8))}.` };
  }
  return { error: `Enter a day, month and year, such as ${formatDay(EXAMPLE, locale)}.` };
}
