// Puts a fake phone under every test. The libraries' JavaScript runs as it is; only their native
// modules are replaced, each following the library's published Swift, Kotlin or Java.
import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

import { camera } from './camera.js';
import { database } from './database.js';
import { dateDialog } from './dateDialog.js';
import { disk } from './disk.js';
import { keychain } from './keychain.js';
import { notificationCentre } from './notificationCentre.js';
import { printer } from './printer.js';
import { system } from './system.js';

const mockRandomUUID = randomUUID;

// jest-expo prefers the native mock that expo-crypto ships, whose randomUUID returns nothing.
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUUID() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo poses as Expo Go unless this module is switched off.
globalThis.expo.modules.ExpoGo = false;

// React Native installs this global at runtime, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

const parts = [camera, database, dateDialog, disk, keychain, notificationCentre, printer, system];

for (const { expoModules, nativeModules } of parts) {
  Object.assign(globalThis.expo.modules, expoModules);
  for (const [name, value] of Object.entries(nativeModules ?? {})) {
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
}

const resetPhone = () => parts.forEach((part) => part.reset());
resetPhone();
beforeEach(resetPhone);
