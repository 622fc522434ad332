import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for something that no event announces. Gives up rather than hang the run. */
export async function until(condition) {
  const signal = AbortSignal.timeout(30_000);
  while (!(await condition())) await sleep(10, undefined, { signal });
}
