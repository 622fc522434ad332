import { REFRESH_LIFETIME } from './auth/sessions.js';
import { HOUR } from './durations.js';
import { describeFailure } from './logging.js';
import { DETACHED_LIFETIME } from './photos/attachment.js';

/** Removes what has expired by `time`. Any number of processes may do so at once. */
export function sweep(store, time) {
  return store.removeExpired({
    codesExpiredBy: new Date(time),
    grantsIssuedBy: new Date(time - REFRESH_LIFETIME),
    photosDetachedBy: new Date(time - DETACHED_LIFETIME),
  });
}

/** Sweeps now and every hour. `close()` waits for a sweep under way. */
export function startSweeper({ store, logger }) {
  let latest;
  function run() {
    latest = sweep(store, Date.now()).catch((error) =>
      logger.error({ failure: describeFailure(error) }, 'sweep failed'),
    );
  }

  run();
  const timer = setInterval(run, HOUR);
  return {
    async close() {
      clearInterval(timer);
      await latest;
    },
  };
}
