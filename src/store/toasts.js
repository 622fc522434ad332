import { createStore } from 'zustand/vanilla';

import { describeFailure } from '../utils/failures.js';

const SHOWN_MS = 10_000;

/** One short message at a time, with an optional `undo()`. It never outlives its account. */
export function createToasts(appStore) {
  const store = createStore(() => ({ toast: null }));
  let timer;

  function hide() {
    clearTimeout(timer);
    store.setState({ toast: null });
  }

  function show(text, undo) {
    clearTimeout(timer);
    timer = setTimeout(hide, SHOWN_MS);
    store.setState({ toast: { text, undo } });
  }

  appStore.subscribe((state, previous) => state.account !== previous.account && hide());

  return {
    ...store,
    show,
    hide,
    showFailure(error) {
      appStore.report(error);
      show(describeFailure(error));
    },
  };
}
