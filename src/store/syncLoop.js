import { describeFailure, isBackendError } from '../utils/failures.js';
import { coalesce } from './coalesce.js';

const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from coming back all at once. */
export function retryDelay(failures, random = Math.random()) {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
  return (ceiling * (1 + random)) / 2;
}

/** Decides when to sync: one round at a time, on request, at intervals, and after failures. */
export function createSyncLoop({
  runRound,
  waitForIdle,
  isOffline,
  isClosed,
  now,
  publish,
  report,
}) {
  let failures = 0;
  let timer;

  const sync = coalesce(async () => {
    clearTimeout(timer);
    // The edit or app start that triggered this round renders first.
    await waitForIdle();
    if (isClosed() || isOffline()) return;
    try {
      await runRound();
      failures = 0;
      publish({ syncedAt: now(), syncFailure: null });
    } catch (error) {
      failures += 1;
      report(error);
      publish({
        syncFailure: isBackendError(error)
          ? 'Cannot reach the server — changes saved on this phone'
          : `Sync has paused. ${describeFailure(error)}`,
      });
    }
    if (!isClosed()) timer = setTimeout(sync, failures > 0 ? retryDelay(failures) : POLL_MS);
  });

  return { sync, stop: () => clearTimeout(timer) };
}
