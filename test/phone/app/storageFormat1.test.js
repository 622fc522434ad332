// The fixture is storage as version 1.0.0 writes it. Never edit it: add a migration instead.
import { RECORD_TYPES } from '@forewhisker/schema';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { createAppStore } from '../../../src/store/createAppStore.js';
import { selectRecords } from '../../../src/store/selectors.js';
import fixture from '../../fixtures/phone-storage-v1.json';
import { database } from '../support/database.js';
import { keychain } from '../support/keychain.js';
import { createOfflineServices, pressControl, renderApp } from '../support/renderApp.js';

// AsyncStorage batches reads with setImmediate, so the fake clock must advance by itself.
jest.useFakeTimers({ advanceTimers: true });

const fixtureEntries = Object.entries(fixture.asyncStorage)
  .filter(([key]) => key.includes('/record/'))
  .map(([, { value }]) => value);

beforeEach(() => {
  for (const [key, value] of Object.entries(fixture.asyncStorage)) {
    database.values.set(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(fixture.secureStore)) {
    keychain.items.set(key, { value: JSON.stringify(value) });
  }
  for (const path of fixture.documentFiles) {
    new File(Paths.document, path).create({ intermediates: true });
  }
});

describe('the store opens storage format 1', () => {
  let store;

  beforeEach(async () => {
    store = createAppStore(createOfflineServices());
    await store.start();
    // Runs the start-up cleanup, which must not remove anything.
    await jest.advanceTimersByTimeAsync(1000);
  });

  afterEach(() => store.stop());

  test.each(RECORD_TYPES)('with every %s record', (recordType) => {
    const expected = fixtureEntries
      .filter(({ type, unsent }) => type === recordType && unsent !== 'delete')
      .map(({ record }) => record);

    expect(expected).not.toHaveLength(0);
    expect(selectRecords(store.getState(), recordType)).toMatchObject(expected);
  });

  test('with its unsent changes in the outbox', () => {
    expect(store.getState().outbox).toMatchObject([
      { type: 'cat', unsent: 'update' },
      { type: 'reminder', unsent: 'delete' },
      { type: 'visit', unsent: 'create' },
    ]);
  });

  test('with the file of its pending photo upload', async () => {
    const { actions, uploads } = store.getState();
    const [photoKey] = Object.keys(uploads);

    expect(await actions.locatePhoto(photoKey)).toContain(`${photoKey}.jpg`);
  });

  test('with its weight unit', () => {
    expect(store.getState().preferences.weightUnit).toBe('lb');
  });
});

describe('the forms restore drafts of storage format 1', () => {
  test.each([
    { tab: /Weight/, button: 'Add a weight', field: 'Weight in lb', expected: '9,5' },
    { tab: /Vet record/, button: 'Add a visit', field: 'Reason', expected: 'Dental check' },
    { tab: /Reminders/, button: 'Add a reminder', field: 'Title', expected: 'Claw trim' },
  ])('$button', async ({ tab, button, field, expected }) => {
    await renderApp();
    await pressControl('button', /^Miso/);
    await pressControl('tab', tab);
    await pressControl('button', button);

    expect(await screen.findByLabelText(field)).toHaveDisplayValue(expected);
  });

  test('Add a cat', async () => {
    await renderApp();
    await pressControl('button', 'Add a cat');

    expect(await screen.findByText('Step 4 of 7')).toBeOnTheScreen();
    expect(screen.getByText(/Zoë/)).toBeOnTheScreen();
  });
});
