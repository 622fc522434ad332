import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

// A day is a `YYYY-MM-DD` string. Days sort and compare as strings.

const DAY_MS = 24 * 60 * 60 * 1000;

/** The day that an instant (a Date, milliseconds or a timestamp) falls on, on this phone. */
export function dayOf(instant) {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Local noon on a day: no clock change can move it to a neighbouring day. */
export function noonOn(day) {
  return new Date(+day.slice(0, 4), day.slice(5, 7) - 1, +day.slice(8, 10), 12);
}

export function daysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function shiftDays(day, days) {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function shiftMonths(day, months) {
  return dayOf(addMonths(noonOn(day), months));
}

/** Whole months, counted as birthdays are. A month too short for the birthday has it on its last day. */
export function monthsBetween(from, to) {
  const months = (to.slice(0, 4) - from.slice(0, 4)) * 12 + (to.slice(5, 7) - from.slice(5, 7));
  return to.slice(8) >= from.slice(8) || shiftMonths(from, months) <= to ? months : months - 1;
}
