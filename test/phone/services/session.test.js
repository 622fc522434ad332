import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { session } from '../../../src/services/session.js';
import { disk } from '../support/disk.js';
import { keychain } from '../support/keychain.js';

const SIGNED_IN = { token: 't', refreshToken: 'r', account: { id: 'a', email: 'ana@example.com' } };

beforeEach(() => session.save(SIGNED_IN));

test('the latest session is loaded', async () => {
  await session.save({ ...SIGNED_IN, token: 'refreshed' });
  expect(await session.load()).toEqual({ ...SIGNED_IN, token: 'refreshed' });
});

test('the tokens stay on this phone', () => {
  expect([...keychain.items.values()]).toMatchObject([
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

test('clearing leaves nothing', async () => {
  await session.clear();
  expect([...keychain.items.keys(), ...disk.lastingFiles()]).toEqual([]);
  expect(await session.load()).toBeNull();
});

test('tokens that outlived the app’s removal are erased', async () => {
  disk.reset();
  expect(await session.load()).toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('tokens that cannot be decrypted count as signed out', async () => {
  keychain.hasLostItsKey = true;
  expect(await session.load()).toBeNull();
});
