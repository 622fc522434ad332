import { formatTime } from './dateFormats.js';
import { twoDigits } from './moments.js';
import { tidy } from './typedText.js';

const CLOCK = /^(\D*)(\d{1,2}?)(?: ?[:.,h ]? ?(\d\d))?(\D*)$/;
// ISO 8601's "T" marks a 24-hour time, and the others are how people end one.
const DAY_LONG = ['t', 'h', 'hrs', 'uhr'];

const marker = (text) => text.replace(/[\d\s:.]/g, '');

/** An `HH:mm` time as text that `parseTime` reads the same way in every locale. */
export function exactTime(time) {
  return `T${time}`;
}

/** A typed time, such as "17:50", "5.50 pm" or "8am", as `HH:mm`. It never guesses. */
export function parseTime(text, locale) {
  const unreadable = { error: `Enter a time, such as ${formatTime('18:30', locale)}.` };
  const [, before, hours, minutes = '00', after] = tidy(text, locale).match(CLOCK) ?? [];
  if (!hours || hours > 23 || minutes > 59) return unreadable;

  const [am, pm] = ['09:00', '21:00'].map((time) => marker(tidy(formatTime(time, locale), locale)));
  const isTwelveHour = am !== pm;
  const typed = marker(before + after);
  const at = (hour) => ({ value: `${twoDigits(hour)}:${minutes}` });

  if (['am', 'a', isTwelveHour && am].includes(typed))
    return hours > 12 ? unreadable : at(hours % 12);
  if (['pm', 'p', isTwelveHour && pm].includes(typed)) return at((hours % 12) + 12);
  if (typed) return [...DAY_LONG, am].includes(typed) ? at(Number(hours)) : unreadable;
  if (isTwelveHour && hours <= 12 && !hours.startsWith('0')) {
    return { error: `That could be morning or evening. Add ${am} or ${pm}.` };
  }
  return at(Number(hours));
}
