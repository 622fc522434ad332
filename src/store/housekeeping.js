import { reconcileAlerts } from './alerts.js';
import { coalesce } from './coalesce.js';
import { isLive } from './entries.js';
import { selectRecords } from './selectors.js';

/** Keeps what hangs on the records (alerts, drafts and photo files) in step with them. */
export function createHousekeeping({ store, services, ledger, drafts, photos, context }) {
  const createIdleTask = (task) =>
    coalesce(async () => {
      await services.device.waitForIdle();
      if (!context.isClosed()) await task().catch(context.report);
    });

  const scheduleAlerts = createIdleTask(async () => {
    const state = store.getState();
    const reminders = selectRecords(state, 'cat').flatMap((cat) =>
      selectRecords(state, 'reminder', cat.id).map((reminder) => ({
        ...reminder,
        catName: cat.name,
      })),
    );
    context.publish({ alertPermission: await services.scheduler.permission() });
    await reconcileAlerts(services, reminders);
  });

  const removeOrphans = createIdleTask(async () => {
    const orphans = [...drafts.held]
      .filter(([, { parent }]) => parent && !isLive(ledger.entries.get(parent)))
      .map(([key]) => key);
    await drafts.remove(orphans);
    await photos.sweep();
  });

  return {
    scheduleAlerts,
    removeOrphans,
    /** After the account is closed this starts no task and only awaits the running ones. */
    runAll: () => Promise.all([scheduleAlerts(), removeOrphans()]),

    follow(changes) {
      const edits = changes.filter(({ before, after }) => before?.record !== after?.record);
      const types = new Set(edits.map(({ before, after }) => (before ?? after).type));
      if (types.has('cat') || types.has('reminder')) scheduleAlerts();
      if (edits.some(({ before }) => before)) removeOrphans();
    },
  };
}
