import { memoize } from './memoize.js';

// Every formatter works in UTC on a wall-clock time. One bound to the phone's zone would keep the
// old zone after a journey.
function formatter(options) {
  const forLocale = memoize(
    (locale) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' }),
  );
  return (wallClock, locale) => forLocale(locale).format(Date.parse(wallClock));
}

// Each of these takes a day, and writes it in the phone's locale unless given another.

/** "7 Jan 2027". */
export const formatDay = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
/** "7 January". */
export const formatDayOfYear = formatter({ day: 'numeric', month: 'long' });
/** "7 Jan". */
export const formatShortDay = formatter({ day: 'numeric', month: 'short' });
/** "Thursday 7 January". */
export const formatWeekday = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** "Jan 2027". */
export const formatMonth = formatter({ month: 'short', year: 'numeric' });

const clock = formatter({ hour: 'numeric', minute: '2-digit' });

/** An `HH:mm` time as "17:50" or "5:50 PM". */
export function formatTime(time, locale) {
  return clock(`2000-01-01T${time}:00Z`, locale);
}
