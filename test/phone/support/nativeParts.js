import { EventEmitter } from 'node:events';

/** What an Expo module rejects with. */
export const codedError = (code) => Object.assign(new Error(code), { code });

/** A source of native events, with the `addListener` that React Native and Expo expect. */
export function createEvents() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emit: (name, event) => emitter.emit(name, event),
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => void emitter.off(name, listener) };
    },
    clear: () => emitter.removeAllListeners(),
  };
}

/** Waits until every promise that is already under way has settled. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
