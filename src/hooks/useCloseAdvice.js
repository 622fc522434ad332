import { useEffect, useRef, useState } from 'react';

import { closingOf } from '../store/closings.js';
import { selectReport } from '../store/selectors.js';
import { CLOSED_WORDS } from '../utils/profileWords.js';
import useActions from './useActions.js';
import useApp from './useApp.js';
import useToast from './useToast.js';

// The next card moves under the finger at once, where the second half of a double tap would land.
const DOUBLE_TAP_MS = 500;

/**
 * Closes a cat's recommendations, with Undo. An urgent one is held in `asking` until the owner
 * confirms, and `isSettling` is true for the length of a double tap after each.
 */
export default function useCloseAdvice(cat, onClosed) {
  const { store, services } = useApp();
  const actions = useActions();
  const toast = useToast();
  const [asking, setAsking] = useState();
  const [isSettling, setIsSettling] = useState(false);
  const isWriting = useRef(false);

  useEffect(() => {
    const timer = isSettling && setTimeout(() => setIsSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isSettling]);

  async function write({ recommendation, state }) {
    if (isWriting.current) return;
    isWriting.current = true;
    const [next] =
      recommendation.state === 'open' ? selectReport(store.getState(), cat).queued : [];
    try {
      const [{ id }] = await actions.save(
        closingOf(cat.id, recommendation, state, services.device.now()),
      );
      const opened = next ? ` Now open: ${next.title}.` : '';
      toast.show(`${CLOSED_WORDS[state]}: ${recommendation.title}.${opened}`, () =>
        actions.remove('recommendation', id),
      );
      setIsSettling(true);
      onClosed?.();
    } catch (error) {
      toast.showFailure(error);
    } finally {
      isWriting.current = false;
      setAsking(undefined);
    }
  }

  return {
    asking,
    isSettling,
    close: (recommendation, state) =>
      (recommendation.urgent ? setAsking : write)({ recommendation, state }),
    confirm: () => write(asking),
    cancel: () => setAsking(undefined),
  };
}
