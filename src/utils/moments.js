import { formatDay, formatTime } from './dateFormats.js';
import { dayOf, daysBetween, noonOn } from './days.js';

const NEARBY = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const twoDigits = (number) => String(number).padStart(2, '0');

/** An instant's time of day on this phone, as `HH:mm`. */
export function timeOf(instant) {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** The instant at which this phone's clock shows an `HH:mm` time on a day. */
export function instantOn(day, time) {
  const date = noonOn(day);
  date.setHours(...time.split(':').map(Number));
  return date;
}

/** "7 Jan 2027, 02:10" or, when `today` is given and near, "Today, 02:10". */
export function formatMoment(instant, today) {
  const day = dayOf(instant);
  const nearby = today && NEARBY[daysBetween(today, day)];
  return `${nearby ?? formatDay(day)}, ${formatTime(timeOf(instant))}`;
}
