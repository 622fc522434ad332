import { occurrenceAfter } from '../utils/recurrence.js';
import { compareText } from '../utils/sorting.js';

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_ALERTS = 60;
const MAX_FOR_ONE_REMINDER = 26;
// Android may hold an alert back to save battery. It is late then, not stale.
const MAX_LATE_MS = 24 * 60 * 60 * 1000;

const soonestFirst = (a, b) => a.due - b.due || compareText(a.reminder.id, b.reminder.id);

const alertFor = (reminder, due) => ({
  reminderId: reminder.id,
  title: reminder.title,
  body: `For ${reminder.catName}`,
  dueAt: new Date(due).toISOString(),
});

const signatureOf = ({ reminderId, dueAt, title, body }) =>
  JSON.stringify([reminderId, dueAt, title, body]);

/** The alerts to have booked: the soonest occurrences over all reminders. */
export function planAlerts(reminders, now, room = MAX_ALERTS) {
  const upcoming = reminders
    .map((reminder) => ({ reminder, due: occurrenceAfter(reminder, now), booked: 0 }))
    .filter(({ due }) => due)
    .sort(soonestFirst)
    .slice(0, MAX_ALERTS);

  const alerts = [];
  while (upcoming.length > 0 && alerts.length < room) {
    const next = upcoming[0];
    alerts.push(alertFor(next.reminder, next.due));
    next.booked += 1;
    next.due = occurrenceAfter(next.reminder, next.due);
    if (next.due && next.booked < MAX_FOR_ONE_REMINDER) upcoming.sort(soonestFirst);
    else upcoming.shift();
  }
  return alerts;
}

function runningLate(pending, reminders, now) {
  return pending.filter(({ reminderId, dueAt }) => {
    const due = Date.parse(dueAt);
    if (due > now || now - due > MAX_LATE_MS) return false;
    const reminder = reminders.find(({ id }) => id === reminderId);
    return reminder && occurrenceAfter(reminder, due - 1) === due;
  });
}

/**
 * Makes the phone's pending alerts match the reminders, each given with its `catName`. The
 * system's own list is the only record of what is booked, so no crash can double an alert.
 */
export async function reconcileAlerts({ scheduler, device }, reminders) {
  const isAllowed = reminders.length > 0 && (await scheduler.permission()) === 'granted';
  const pending = await scheduler.pending();
  const now = device.now();
  const late = runningLate(pending, reminders, now);
  const planned = isAllowed ? planAlerts(reminders, now, MAX_ALERTS - late.length) : [];
  const missing = new Map([...late, ...planned].map((alert) => [signatureOf(alert), alert]));

  for (const alert of pending) {
    if (!missing.delete(signatureOf(alert))) await scheduler.cancel(alert.localNotificationId);
  }
  for (const alert of missing.values()) {
    if (Date.parse(alert.dueAt) > device.now()) await scheduler.schedule(alert);
  }
  await scheduler.dismissShown(reminders.map(({ id }) => id));
}
