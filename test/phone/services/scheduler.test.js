import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { createScheduler } from '../../../src/services/scheduler.js';
import { notificationCentre as centre } from '../support/notificationCentre.js';

const START = Date.parse('2027-03-10T09:00:00Z');
const minute = (count) => START + count * 60_000;
const alertFor = (reminderId, time = minute(2)) => ({
  reminderId,
  title: `Time for ${reminderId}`,
  body: 'Miso',
  dueAt: new Date(time).toISOString(),
});
const remindersOf = (alerts) => alerts.map(({ data }) => data.reminderId);

async function waitUntil(time) {
  jest.setSystemTime(time);
  await centre.deliverDue();
}

let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  scheduler = createScheduler();
});

describe('permission', () => {
  test.each(['granted', 'denied'])('is undetermined until the owner has %s it', async (answer) => {
    centre.ownersAnswer = answer;
    await scheduler.pending();
    expect(await scheduler.permission()).toBe('undetermined');
    expect(await scheduler.requestPermission()).toBe(answer);
    expect(await createScheduler().permission()).toBe(answer);
  });

  test('follows a later change in the phone’s settings', async () => {
    centre.ownersAnswer = 'denied';
    await scheduler.requestPermission();
    centre.permission = 'granted';
    expect(await scheduler.permission()).toBe('granted');
  });

  test('is denied where Android’s Reminders channel is turned off', async () => {
    await scheduler.requestPermission();
    centre.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
    expect(await scheduler.permission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });
});

describe('with a reminder two minutes ahead', () => {
  let id;

  beforeEach(async () => {
    centre.permission = 'granted';
    id = await scheduler.schedule(alertFor('worming'));
  });

  test('it fires once and on time, while the app is open too', async () => {
    await waitUntil(minute(2) - 1);
    expect(centre.shown).toEqual([]);
    await waitUntil(minute(2));
    await waitUntil(minute(10));
    expect(centre.shown).toMatchObject([{ title: 'Time for worming', body: 'Miso', sound: true }]);
    expect(centre.channels.has(centre.shown[0].channelId)).toBe(Platform.OS === 'android');
  });

  test('nothing fires once it is cancelled', async () => {
    await scheduler.cancel(id);
    await waitUntil(minute(3));
    expect(centre.shown).toEqual([]);
  });

  test('after a force stop and two restarts it is listed as booked, and fires once', async () => {
    centre.forceStop();
    await createScheduler().pending();
    expect(await createScheduler().pending()).toEqual([
      { ...alertFor('worming'), localNotificationId: id },
    ]);
    await waitUntil(minute(2));
    expect(remindersOf(centre.shown)).toEqual(['worming']);
  });

  test('a time that has passed books nothing', async () => {
    expect(await scheduler.schedule(alertFor('late', START))).toBeNull();
    expect(remindersOf(centre.pending)).toEqual(['worming']);
  });

  test('a time within this second is booked, and not early', async () => {
    await scheduler.schedule(alertFor('soon', START + 400));
    expect(centre.pending[0].time).toBe(START + 1000);
  });

  test('if it is running late, a restart still lists it and lets it fire', async () => {
    jest.setSystemTime(minute(20));
    expect(await createScheduler().pending()).toMatchObject([{ localNotificationId: id }]);
    await centre.deliverDue();
    expect(remindersOf(centre.shown)).toEqual(['worming']);
  });

  test('shown alerts of other reminders are cleared', async () => {
    await scheduler.schedule(alertFor('weighing'));
    await waitUntil(minute(2));
    await scheduler.dismissShown(['weighing']);
    expect(remindersOf(centre.shown)).toEqual(['weighing']);
  });

  test('each tapped alert opens its reminder, until unsubscribed', async () => {
    await scheduler.schedule(alertFor('worming', minute(3)));
    await scheduler.schedule(alertFor('weighing', minute(4)));
    await waitUntil(minute(4));
    const [first, second, third] = centre.shown;
    const listener = jest.fn();

    const unsubscribe = scheduler.onOpen(listener);
    centre.tap(first);
    centre.tap(second);
    unsubscribe();
    centre.tap(third);
    expect(listener.mock.calls).toEqual([['worming'], ['worming']]);
  });

  test('the tap that started the app opens its reminder once', async () => {
    await waitUntil(minute(2));
    const [alert] = centre.shown;
    const listener = jest.fn();

    centre.tap(alert);
    const unsubscribe = scheduler.onOpen(listener);
    centre.tap(alert);
    unsubscribe();
    scheduler.onOpen(listener);
    expect(listener.mock.calls).toEqual([['worming']]);
  });
});
