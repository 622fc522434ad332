import pLimit from 'p-limit';

/**
 * Lets a task run once at a time. Calls made while it runs share a single further run, so every
 * call is answered by a run that started after it.
 */
export function coalesce(task) {
  const turns = pLimit(1);
  let waiting;
  return () =>
    (waiting ??= turns(() => {
      waiting = undefined;
      return task();
    }));
}
