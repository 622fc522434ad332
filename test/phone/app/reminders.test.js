import { act, screen, waitFor } from '@testing-library/react-native';

import { childOf, create, times } from '../../support/server/records.js';
import { notificationCentre } from '../support/notificationCentre.js';
import { pressControl, renderApp, storeSignedInAccount } from '../support/renderApp.js';

jest.useFakeTimers();

const HOUR_MS = 60 * 60 * 1000;
const IOS_PENDING_LIMIT = 64;

/** Starts the app with weekly reminders one hour apart. Returns their ids, soonest first. */
async function renderWithReminders(reminderCount) {
  const cat = create('cat');
  const reminders = times(reminderCount, (index) =>
    childOf(cat, 'reminder', {
      title: `Reminder ${index}`,
      repeat: 'weekly',
      dueAt: new Date(Date.now() + (index + 1) * HOUR_MS).toISOString(),
    }),
  );
  notificationCentre.permission = 'granted';
  // Stored latest first, so that storage order cannot produce the expected order by accident.
  await storeSignedInAccount([cat, ...reminders.toReversed()]);
  await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return reminders.map(({ record }) => record.id);
}

test('100 repeating reminders never exceed the iOS limit of pending notifications', async () => {
  await renderWithReminders(100);

  expect(notificationCentre.mostPending).toBeGreaterThan(0);
  expect(notificationCentre.mostPending).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
});

test('of 100 repeating reminders, the 60 soonest are scheduled', async () => {
  const reminderIds = await renderWithReminders(100);

  const scheduledIds = notificationCentre.pending.map(({ data }) => data.reminderId);
  expect(scheduledIds).toEqual(reminderIds.slice(0, 60));
});

test('tapping a notification opens its reminder', async () => {
  await renderWithReminders(2);

  await act(async () => notificationCentre.tap(notificationCentre.pending[1]));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Reminder 1');
});

test('tapping the notification of a deleted reminder opens the list', async () => {
  await renderWithReminders(1);
  const [notification] = notificationCentre.pending;
  await pressControl('button', 'Reminders');
  await pressControl('button', /^Reminder 0/);
  await pressControl('button', 'Delete');
  await pressControl('button', 'Yes, delete');
  await waitFor(() => expect(notificationCentre.pending).toEqual([]));
  await pressControl('button', 'Go back');

  await act(async () => notificationCentre.tap(notification));

  expect(await screen.findByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen();
});
