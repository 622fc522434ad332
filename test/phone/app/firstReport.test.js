import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, storeSignedInAccount } from '../support/renderApp.js';

jest.useFakeTimers();

const pressNext = () => pressControl('button', 'Next');

async function submitDryFedIndoorCat() {
  await fillField('Your cat’s name', 'Miso');
  await pressControl('radio', 'Female');
  await pressControl('radio', 'Yes');
  await fillField('Age', '3');
  await pressControl('radio', 'years');
  await pressNext();
  // The breed step defaults to Mixed/unknown.
  await pressNext();
  await fillField('Weight in kg', '4,2');
  await pressNext();
  await pressControl('radio', /^Dry only/);
  await pressNext();
  await pressControl('radio', 'No');
  await pressNext();
  await pressControl('radio', /^Indoor/);
  await pressNext();
  await pressControl('checkbox', /^None/);
  await pressNext();
  await pressControl('checkbox', /^None/);
  await pressControl('button', 'See the report');
}

test('completing New cat shows three recommendations with their reasons', async () => {
  await storeSignedInAccount([]);
  const { crashReports } = await renderApp();

  await pressControl('button', 'Add a cat');
  await submitDryFedIndoorCat();

  expect(
    await screen.findByText(/Miso eats only dry food and has one water bowl/),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Done: / })).toHaveLength(3);
  expect(crashReports.record).not.toHaveBeenCalled();
});
