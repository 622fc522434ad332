import { setImmediate as nextTurn } from 'node:timers/promises';

import { RECORD_TYPES } from '@forewhisker/schema';

import { createBackend } from '../../../src/services/backend.js';
import { createAppStore } from '../../../src/store/createAppStore.js';
import { selectRecords } from '../../../src/store/selectors.js';
import { create } from '../server/records.js';
import { createHardware, memoryServices } from './memoryServices.js';

const forever = () => new Promise(() => {});

export const noSignal = () => Object.assign(new Error('No signal'), { name: 'BackendError' });

/**
 * The app's real store and backend client on hardware in memory, against the server at `url`.
 *
 * `network(call, send, args)` stands between them, and may drop, hold or alter any call. With
 * `writesLeft` the app is killed after that many writes; with `roomLeft`, storage fills up.
 */
export function createPhone({ url, mailbox }, hardware = createHardware()) {
  const backend = createBackend(url);
  const inFlight = new Set();
  let life;

  function track(promise) {
    inFlight.add(promise);
    return promise.finally(() => inFlight.delete(promise));
  }

  function servicesFor(own) {
    async function beforeWrite(item) {
      if (own.isAlive && phone.writesLeft-- <= 0) phone.kill();
      if (!own.isAlive) await forever();
      if (Array.isArray(item) && phone.roomLeft-- <= 0) throw new Error('The disk is full');
    }
    const through = ([name, call]) => [
      name,
      async (...args) =>
        own.isAlive ? phone.network(name, () => track(call(...args)), args) : forever(),
    ];
    return {
      ...memoryServices(hardware, beforeWrite),
      backend: Object.fromEntries(Object.entries(backend).map(through)),
      connectivity: {
        subscribe(listener) {
          own.onConnectivity = listener;
          listener(phone.isOffline);
          return () => {};
        },
      },
    };
  }

  const phone = {
    hardware,
    isOffline: false,
    writesLeft: Infinity,
    roomLeft: Infinity,
    network: (_call, send) => send(),

    state: () => phone.store.getState(),
    actions: () => phone.state().actions,
    isAlive: () => life.isAlive,
    list: (type) => selectRecords(phone.state(), type),
    records: () => new Map(RECORD_TYPES.flatMap(phone.list).map((record) => [record.id, record])),
    sync: () => phone.actions().sync(),

    /** Saves a usual record of a type, with any `fields`, and gives it. */
    add: async (type, fields) =>
      (await phone.actions().save({ type, fields: create(type, fields).record }))[0],
    edit: async (type, { id }, fields) => (await phone.actions().save({ type, id, fields }))[0],

    /** Sends only calls of that name through `handle(send, args)`, and gives the way to stop. */
    intercept(name, handle) {
      phone.network = (call, send, args) => (call === name ? handle(send, args) : send());
      return () => (phone.network = (_call, send) => send());
    },

    setOffline(isOffline) {
      phone.isOffline = isOffline;
      life.onConnectivity(isOffline);
    },

    /** Waits until the app has nothing left to do but wait for a timer or a held reply. */
    async settle() {
      do {
        await Promise.allSettled(inFlight);
        await nextTurn();
      } while (inFlight.size > 0);
    },

    kill() {
      if (!life?.isAlive) return;
      life.isAlive = false;
      phone.store.stop();
    },

    async restart() {
      phone.kill();
      life = { isAlive: true };
      phone.writesLeft = Infinity;
      phone.store = createAppStore(servicesFor(life));
      await phone.store.start();
    },

    async signIn(email) {
      await track(backend.requestCode(email));
      await phone.store.signIn(email, await track(mailbox.nextCode(email)));
    },
  };
  return phone;
}
