import { planDelete, planSave } from './edits.js';
import { entryKey } from './entries.js';
import { clockState, DEFAULT_PREFERENCES } from './state.js';

export function readPreferences(preferences) {
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(preferences.held) };
}

/** What a signed-in owner can do. Each write resolves once it is on the phone's storage. */
export function createActions(parts) {
  const { services, context, ledger, drafts, preferences, photos, housekeeping, sync } = parts;
  const { crashReports, device, scheduler } = services;

  async function edit(plan) {
    const written = await ledger.commit((entries) => plan(entries, device.now()));
    for (const { record } of written) photos.handOver(record);
    context.publish(clockState(device.now()));
    sync();
    return written.map(({ record }) => record);
  }

  return {
    sync,

    newId: device.newId,

    /** Saves each `{ type, id, fields }` together. One with no id, or with `isNew`, is created. */
    save(...edits) {
      const named = edits.map((one) => ({ isNew: !one.id, ...one, id: one.id ?? device.newId() }));
      return edit((entries, now) => planSave(entries, named, now));
    },
    remove: (type, ...ids) => edit((entries, now) => planDelete(entries, type, ids, now)),

    readDraft: (key) => drafts.held.get(key)?.values,
    /** The draft goes when the `{ type, id }` that it `belongsTo` is deleted. */
    keepDraft(key, values, belongsTo) {
      const parent = belongsTo && entryKey(belongsTo.type, belongsTo.id);
      photos.handOver(values);
      return drafts.set(key, { values, parent }).catch(context.report);
    },
    async dropDraft(key) {
      await drafts.remove([key]).catch(context.report);
      housekeeping.removeOrphans();
    },

    async setPreference(name, value) {
      const written = preferences.set(name, value);
      context.publish({ preferences: readPreferences(preferences) });
      if (name === 'crashReports') await crashReports.setEnabled(value);
      await written;
    },

    pickPhotos: photos.pick,
    recoverPhotos: photos.recover,
    locatePhoto: photos.locate,
    retryPhoto: (key) => photos.retry(key).then(sync),

    /** Asks for permission to show alerts, unless the owner has already answered. */
    async allowAlerts() {
      if ((await scheduler.permission()) === 'undetermined') await scheduler.requestPermission();
      await housekeeping.scheduleAlerts();
    },
  };
}
