import { Platform } from 'react-native';

import { codedError, createEvents } from './nativeParts.js';

const IS_IOS = Platform.OS === 'ios';
const IOS_LIMIT = 64;
const events = createEvents();
const awaitingHandler = new Map();

const emitting = (name, functions) => ({
  [name]: { __expo_module_name__: name, addListener: events.addListener, ...functions },
});

function requestOf({ identifier, title, body, data, time, bookedAt, channelId }) {
  const content = IS_IOS ? { data } : { dataString: JSON.stringify(data) };
  const trigger = IS_IOS
    ? { type: 'timeInterval', seconds: (time - bookedAt) / 1000 }
    : { type: 'date', value: time, channelId };
  return { identifier, content: { title, body, ...content }, trigger };
}

const notificationOf = (alert) => ({ date: alert.time, request: requestOf(alert) });
const without = (alerts, identifier) => alerts.filter((alert) => alert.identifier !== identifier);

async function scheduleNotificationAsync(identifier, content, trigger) {
  if (trigger?.type !== 'date') throw new Error('This fake knows only one-off date triggers.');
  const time = IS_IOS ? Math.floor(trigger.timestamp / 1000) * 1000 : trigger.timestamp;
  const bookedAt = Date.now();
  if (time <= bookedAt && IS_IOS) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');

  const alerts = without(centre.pending, identifier);
  const { channelId } = trigger;
  if (time > bookedAt)
    alerts.push({ ...content, identifier, time, bookedAt, channelId, isArmed: true });
  centre.pending = alerts.sort((a, b) => a.time - b.time);
  centre.mostPending = Math.max(centre.mostPending, alerts.length);
  if (IS_IOS) centre.pending.splice(IOS_LIMIT);
  return identifier;
}

// Android 13 and later: notifications are off, so "denied", until the owner has allowed them.
async function getPermissionsAsync() {
  const { permission } = centre;
  const granted = permission === 'granted';
  return IS_IOS
    ? { granted, status: permission, canAskAgain: permission !== 'denied' }
    : { granted, status: granted ? 'granted' : 'denied', canAskAgain: true };
}

function askHandler(alert) {
  return new Promise((resolve) => {
    awaitingHandler.set(alert.identifier, resolve);
    const event = { id: alert.identifier, notification: notificationOf(alert) };
    if (!events.emit('onHandleNotification', event)) resolve({});
  });
}

/**
 * expo-notifications' native side. `pending` (soonest first) and `shown` hold
 * `{ identifier, title, body, data, time }`. iOS drops alerts past its limit without a word, so
 * `mostPending` counts the most that were ever asked for at once.
 */
export const notificationCentre = {
  reset() {
    events.clear();
    Object.assign(this, {
      permission: 'undetermined',
      ownersAnswer: 'granted',
      channels: new Map(),
      pending: [],
      mostPending: 0,
      shown: [],
      lastResponse: null,
    });
  },

  /** Delivers every alert that is due by the test's clock, with the app in the foreground. */
  async deliverDue() {
    for (const alert of this.pending.filter(({ time, isArmed }) => isArmed && time <= Date.now())) {
      this.pending = without(this.pending, alert.identifier);
      const { shouldShowBanner } = await askHandler(alert);
      if (shouldShowBanner && this.permission === 'granted') this.shown.push(alert);
    }
  },

  tap(alert) {
    this.shown = without(this.shown, alert.identifier);
    this.lastResponse = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: notificationOf(alert),
    };
    events.emit('onDidReceiveNotificationResponse', this.lastResponse);
  },

  /** Android cancels the app's alarms, and expo-notifications goes on listing them. */
  forceStop() {
    if (!IS_IOS) this.pending.forEach((alert) => (alert.isArmed = false));
  },

  expoModules: {
    ExpoNotificationScheduler: {
      scheduleNotificationAsync,
      getAllScheduledNotificationsAsync: async () => centre.pending.map(requestOf),
      async cancelScheduledNotificationAsync(identifier) {
        centre.pending = without(centre.pending, identifier);
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => centre.shown.map(notificationOf),
      async dismissNotificationAsync(identifier) {
        centre.shown = without(centre.shown, identifier);
      },
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync,
      async requestPermissionsAsync() {
        const canPrompt = IS_IOS || centre.channels.size > 0;
        if (canPrompt && centre.permission === 'undetermined')
          centre.permission = centre.ownersAnswer;
        return getPermissionsAsync();
      },
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (id) => centre.channels.get(id) ?? null,
      // Once a channel exists, only the owner can raise its importance.
      async setNotificationChannelAsync(id, channel) {
        if (!centre.channels.has(id)) centre.channels.set(id, { ...channel });
      },
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ...emitting('ExpoNotificationsHandlerModule', {
      handleNotificationAsync: async (id, behavior) => awaitingHandler.get(id)(behavior),
    }),
    ...emitting('ExpoNotificationsEmitter', {
      getLastNotificationResponse: () => centre.lastResponse,
      clearLastNotificationResponse: () => void (centre.lastResponse = null),
    }),
  },
};

const centre = notificationCentre;
