import { randomUUID } from 'node:crypto';

/** What a phone keeps when the app is closed. */
export function createHardware() {
  return {
    values: new Map(),
    tokens: null,
    files: new Map(),
    alerts: new Map(),
    permission: 'granted',
    clockSkew: 0,
    crashes: [],
  };
}

/** The store's services on that hardware. `beforeWrite()` is awaited ahead of each single write. */
export function memoryServices(hardware, beforeWrite) {
  const { values, files, alerts } = hardware;

  const oneByOne = (apply) => async (items) => {
    for (const item of items) {
      await beforeWrite(item);
      apply(item);
    }
  };
  const setTokens = oneByOne((tokens) => (hardware.tokens = tokens));

  return {
    storage: {
      keys: async () => [...values.keys()],
      read: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      write: oneByOne(([key, value]) => values.set(key, value)),
      remove: oneByOne((key) => values.delete(key)),
    },
    session: {
      load: async () => hardware.tokens,
      save: (tokens) => setTokens([tokens]),
      clear: () => setTokens([null]),
    },
    device: {
      now: () => Date.now() + hardware.clockSkew,
      newId: randomUUID,
      async waitForIdle() {},
      onForeground: () => () => {},
    },
    scheduler: {
      permission: async () => hardware.permission,
      pending: async () => [...alerts.values()],
      async schedule(alert) {
        const localNotificationId = randomUUID();
        alerts.set(localNotificationId, { ...alert, localNotificationId });
        return localNotificationId;
      },
      cancel: async (id) => alerts.delete(id),
      async dismissShown() {},
    },
    // A picked photo's "address" is its bytes.
    photos: {
      pick: async () => ({ refused: false, uris: [hardware.chosenPhoto] }),
      keep: async (name, bytes) => files.set(name, bytes),
      save: async (name, bytes) => files.set(name, bytes),
      uri: async (name) => files.get(name) ?? null,
      uploadPart: async (name) => (files.has(name) ? new Blob([files.get(name)]) : null),
      names: async () => [...files.keys()],
      remove: async (names) => names.forEach((name) => files.delete(name)),
      async clearCaches() {},
    },
    documents: { async clearCaches() {} },
    crashReports: {
      setEnabled: async (isOn) => (hardware.sendsCrashes = isOn),
      record: (error) => hardware.crashes.push(error),
    },
  };
}
