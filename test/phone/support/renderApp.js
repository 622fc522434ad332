import { render, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import App from '../../../src/App.js';
import { createBackend } from '../../../src/services/backend.js';
import { noCrashReports } from '../../../src/services/noCrashReports.js';
import { createPhoneServices } from '../../../src/services/phoneServices.js';
import { session } from '../../../src/services/session.js';
import { storage } from '../../../src/services/storage.js';
import { ACCOUNT_KEY, accountPrefix, encode } from '../../../src/store/format.js';
import { system } from './system.js';

/** Returns the real phone adapters with the network disconnected, so the backend is never called. */
export function createOfflineServices() {
  system.setConnected(false);
  return {
    ...createPhoneServices(),
    backend: createBackend('https://localhost:8443'),
    crashReports: { ...noCrashReports, record: jest.fn() },
  };
}

/** Stores a session, and the records of `changes` as already synced. */
export async function storeSignedInAccount(changes) {
  const account = { id: randomUUID(), email: 'owner@example.com' };
  const prefix = accountPrefix(account.id);
  await session.save({ token: 'token', refreshToken: 'refresh-token', accountId: account.id });
  await storage.write([
    [ACCOUNT_KEY, encode(account)],
    [`${prefix}cursor`, encode(null)],
    ...changes.map(({ type, record }) => [
      `${prefix}record/${type}/${record.id}`,
      encode({ type, record }),
    ]),
  ]);
}

/** Renders the app offline, waits for the Cat list and returns the services. */
export async function renderApp() {
  const services = createOfflineServices();
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Your cats' });
  return services;
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
