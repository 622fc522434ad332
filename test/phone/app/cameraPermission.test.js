import { screen } from '@testing-library/react-native';

import { create } from '../../support/server/records.js';
import { camera } from '../support/camera.js';
import { fillField, pressControl, renderApp, storeSignedInAccount } from '../support/renderApp.js';
import { system } from '../support/system.js';

jest.useFakeTimers();

describe('with camera permission denied', () => {
  beforeEach(async () => {
    camera.isAllowed = false;
    await storeSignedInAccount([create('cat')]);
    await renderApp();
    await pressControl('button', /^Miso/);
    await pressControl('tab', /Vet record/);
    await pressControl('button', /Add a visit/);
    await pressControl('button', /Take photo/);
  });

  test('the form explains how to grant it', async () => {
    expect(await screen.findByText(/settings and turn on Camera/)).toBeOnTheScreen();
  });

  test('Open settings opens the system settings', async () => {
    await pressControl('button', 'Open settings');

    expect(system.opened).toEqual(['settings']);
  });

  test('the visit still saves', async () => {
    await fillField('Reason', 'Sore paw');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('button', { name: /^Sore paw/ })).toBeOnTheScreen();
  });
});
