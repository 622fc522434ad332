import { dayOf, shiftDays } from '../utils/days.js';
import { instantOn, timeOf } from '../utils/moments.js';
import { parseDay } from '../utils/parseDay.js';
import { exactTime, parseTime } from '../utils/parseTime.js';
import { readAmounts } from '../utils/typedText.js';
import { checkFields, gather } from './reading.js';

const HOUR_MS = 60 * 60 * 1000;
const SUGGESTED_TIME = '09:00';

/** Starts at the next full hour, or from the reminder that an advice `item` suggests. */
export function newReminderValues({ catId = null, item, now }) {
  const {
    title = item?.title ?? '',
    inDays = 1,
    repeat = 'none',
    every = 1,
  } = item?.reminder ?? {};
  const canWait = item && item.severity !== 'urgent';
  return {
    catId,
    title,
    date: canWait ? shiftDays(dayOf(now), inDays) : dayOf(now + HOUR_MS),
    time: exactTime(canWait ? SUGGESTED_TIME : `${timeOf(now + HOUR_MS).slice(0, 2)}:00`),
    repeat,
    every: String(every),
    adviceCode: item?.code ?? null,
  };
}

export function savedReminderValues(reminder) {
  const { dueAt, every } = reminder;
  return { ...reminder, date: dayOf(dueAt), time: exactTime(timeOf(dueAt)), every: String(every) };
}

function readEvery({ repeat, every }) {
  if (repeat === 'none') return 1;
  const [first, ...more] = readAmounts(every);
  return first?.word === '' && more.length === 0 ? first.amount : undefined;
}

function readDue(values, start, now) {
  const today = dayOf(now);
  const date = parseDay(values.date, today);
  const time = parseTime(values.time);
  if (date.error || time.error) return { date, time };

  const isUnmoved =
    start.dueAt && date.value === start.date && exactTime(time.value) === start.time;
  if (isUnmoved) return { dueAt: { value: start.dueAt } };

  const due = instantOn(date.value, time.value);
  if (values.repeat !== 'none' || due > now) return { dueAt: { value: due.toISOString() } };
  return date.value < today
    ? { date: { error: 'That day has passed.' } }
    : { time: { error: 'That time has passed today.' } };
}

export function readReminder(values, start, now) {
  const names = ['title', 'repeat', 'every', 'adviceCode'];
  return gather({
    catId: values.catId ? { value: values.catId } : { error: 'Choose a cat.' },
    ...checkFields('reminder', { ...values, every: readEvery(values) }, names),
    ...readDue(values, start, now),
  });
}
