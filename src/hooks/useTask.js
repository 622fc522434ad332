import { useRef, useState } from 'react';

import { describeFailure } from '../utils/failures.js';
import useApp from './useApp.js';

const IDLE = { busy: false };

/** Runs something that takes time and can fail. A second tap while it runs does nothing. */
export default function useTask() {
  const { store } = useApp();
  const isRunning = useRef(false);
  const [{ busy, error }, setState] = useState(IDLE);

  async function run(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    try {
      await task();
      setState(IDLE);
    } catch (failure) {
      store.report(failure);
      setState({ busy: false, error: failure });
    } finally {
      isRunning.current = false;
    }
  }

  return {
    run,
    busy,
    error,
    failure: error && describeFailure(error),
    reset: () => setState(IDLE),
  };
}
