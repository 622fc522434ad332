import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { alertPermission, CHANNEL_ID, makeChannel } from './alertPermission.js';

// iOS lists a trigger as an interval with no start, so the due time travels in the data.
function alertOf({ identifier, content: { title, body, data } }) {
  const { reminderId, dueAt } = data ?? {};
  return { localNotificationId: identifier, reminderId, title, body, dueAt };
}

const listBooked = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(alertOf);

async function book({ reminderId, title, body, dueAt }, identifier) {
  const time = Date.parse(dueAt);
  if (!(time > Date.now())) return null;
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { reminderId, dueAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the milliseconds, and an alert that came early could be booked again.
      date: Math.ceil(time / 1000) * 1000,
      channelId: CHANNEL_ID,
    },
  });
}

// A force stop, or a change to the exact-alarm permission, cancels Android's alarms but leaves them
// listed. Booking one again under its own id sets its alarm without doubling it.
async function restoreAlarms() {
  for (const alert of await listBooked()) await book(alert, alert.localNotificationId);
}

async function dismissShown(keepReminderIds) {
  const kept = new Set(keepReminderIds);
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (kept.has(alertOf(request).reminderId)) continue;
    await Notifications.dismissNotificationAsync(request.identifier);
  }
}

function onOpen(listener) {
  let lastOpenedId;

  // The tap that starts the app can arrive both as the stored response and as an event.
  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { localNotificationId, reminderId } = alertOf(response.notification.request);
    if (!reminderId || localNotificationId === lastOpenedId) return;
    lastOpenedId = localNotificationId;
    listener(reminderId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/**
 * The ReminderScheduler. It books single alerts only, because the system's repeating triggers have
 * no start date and mishandle the 29th to the 31st.
 */
export function createScheduler() {
  let alarmsMayBeLost = Platform.OS === 'android';

  // Without a handler, an alert that comes due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...alertPermission,

    /** Gives the localNotificationId, or null if the time has passed and nothing was booked. */
    async schedule(alert) {
      await makeChannel();
      return book(alert);
    },

    async pending() {
      if (alarmsMayBeLost) await restoreAlarms();
      alarmsMayBeLost = false;
      return listBooked();
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissShown,
    onOpen,
  };
}
