import { createStore } from 'zustand/vanilla';

import { isExpected } from '../utils/failures.js';
import { createSignIns } from './signIns.js';
import { clockState, initialState } from './state.js';
import { createUrgentTicks } from './urgentTicks.js';

const MINUTE_MS = 60_000;

/** The app's zustand store (see state.js), with the calls that need no account. */
export function createAppStore(services) {
  const { backend, connectivity, crashReports, device } = services;
  const store = createStore(() => initialState(device.now()));

  function report(error) {
    if (!isExpected(error)) crashReports.record(error);
  }

  const signIns = createSignIns({ store, services, report });
  let unsubscribes = [];
  let timer;

  // Ages, advice windows and due reminders all move with the clock.
  function tick() {
    clearTimeout(timer);
    store.setState(clockState(device.now()));
    timer = setTimeout(tick, MINUTE_MS - (device.now() % MINUTE_MS));
  }

  function handleConnectivity(offline) {
    if (offline === store.getState().offline) return;
    store.setState({ offline, syncFailure: null });
    if (!offline) signIns.wake();
  }

  function handleForeground() {
    tick();
    signIns.wake();
  }

  const open = () =>
    signIns.resume().catch((error) => {
      report(error);
      store.setState({ phase: 'failed' });
    });

  return {
    ...store,
    report,
    open,
    urgentTicks: createUrgentTicks(store, device),
    requestCode: backend.requestCode,
    signIn: signIns.signIn,
    signOut: signIns.signOut,
    deleteAccount: signIns.deleteAccount,

    start() {
      unsubscribes = [
        connectivity.subscribe(handleConnectivity),
        device.onForeground(handleForeground),
      ];
      tick();
      return open();
    },

    stop() {
      for (const unsubscribe of unsubscribes) unsubscribe();
      clearTimeout(timer);
      return signIns.suspend();
    },
  };
}
