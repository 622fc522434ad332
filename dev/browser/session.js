import { lastingValue } from './lastingValue.js';

const stored = lastingValue('session');

export const session = {
  load: async () => stored.get(),
  save: async (value) => stored.set(value),
  clear: async () => stored.set(null),
};
