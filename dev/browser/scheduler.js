import { lastingValue } from './lastingValue.js';
import { hideNotice, showNotice } from './notices.js';

// A timer overflows past 24 days and stands still while the computer sleeps, so a long wait is
// made of short ones that each look at the clock.
const LONGEST_WAIT_MS = 60_000;

const PERMISSIONS = { granted: 'granted', default: 'undetermined' };
const currentPermission = () => PERMISSIONS[window.Notification?.permission] ?? 'denied';
const timeOf = ({ dueAt }) => Date.parse(dueAt);

/** Fires reminders while the page is open. One that came due while it was closed shows on return. */
export function createScheduler() {
  const stored = lastingValue('alerts');
  const listeners = new Set();
  const shown = new Set();
  let timer;

  const booked = () => stored.get() ?? [];

  function setBooked(alerts) {
    stored.set(alerts.length > 0 ? alerts : null);
    clearTimeout(timer);
    if (alerts.length === 0) return;
    const wait = Math.min(...alerts.map(timeOf)) - Date.now();
    timer = setTimeout(fireDue, Math.max(0, Math.min(wait, LONGEST_WAIT_MS)));
  }

  function fireDue() {
    const now = Date.now();
    const alerts = booked();
    setBooked(alerts.filter((alert) => timeOf(alert) > now));
    if (currentPermission() !== 'granted') return;
    alerts.filter((alert) => timeOf(alert) <= now).forEach(show);
  }

  function show({ localNotificationId: id, reminderId, title, body }) {
    const onDesktop = document.hidden ? new Notification(title, { body, tag: id }) : null;
    const entry = { reminderId, close };

    function close() {
      hideNotice(id);
      onDesktop?.close();
      shown.delete(entry);
    }

    function open() {
      close();
      window.focus();
      listeners.forEach((listener) => listener(reminderId));
    }

    shown.add(entry);
    onDesktop?.addEventListener('click', open);
    showNotice({ id, title, text: body, onOpen: open });
  }

  setBooked(booked());

  return {
    async schedule({ reminderId, title, body, dueAt }) {
      if (!(timeOf({ dueAt }) > Date.now())) return null;
      const localNotificationId = crypto.randomUUID();
      setBooked([...booked(), { localNotificationId, reminderId, title, body, dueAt }]);
      return localNotificationId;
    },

    cancel: async (id) => setBooked(booked().filter((alert) => alert.localNotificationId !== id)),

    pending: async () => booked(),

    async dismissShown(keepReminderIds) {
      const kept = new Set(keepReminderIds);
      for (const { reminderId, close } of shown) if (!kept.has(reminderId)) close();
    },

    permission: async () => currentPermission(),

    async requestPermission() {
      await window.Notification?.requestPermission();
      return currentPermission();
    },

    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
