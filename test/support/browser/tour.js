import { seedSampleCats } from '../../../dev/server/seed.js';

// Each tour visits screens, dialogs and states, and awaits `stop(name)` at every one.

async function signInToSamples(owner, { site, email }) {
  await seedSampleCats({ apiUrl: site.url, mailbox: site.mailbox, email });
  await owner.signIn(email);
  await owner.page.locator('img').nth(2).waitFor();
}

async function firstRun(owner, stop, { email }) {
  const next = async (name) => {
    await owner.tap('Next');
    await stop(name);
  };
  await owner.heading('Forewhisker').waitFor();
  await stop('welcome');
  const code = await owner.requestCode(email);
  await owner.field('Sign-in code').waitFor();
  await stop('code');
  await owner.type('Sign-in code', code);
  await owner.tap('Go back');
  await stop('no-cats');
  await owner.tap('Add a cat');
  await stop('step-basics');
  await next('step-errors');
  await owner.choose('Exact birthday');
  await owner.tap('Open the calendar');
  await stop('date-picker');
  await owner.tap('Cancel');
  await owner.choose('Rough age');
  await owner.describeCat(
    { name: 'Wilhelmina Featherstonehaugh-Cholmondley', age: '9', ageUnit: 'weeks' },
    1,
  );
  await stop('step-breed');
  await owner.tap('Next');
  await owner.type('Weight in kg', '950');
  await next('step-weight');
  await owner.tap('Use 0.95 kg');
  await next('step-diet');
  await owner.choose('Raw');
  await next('step-water');
  await owner.choose('No');
  await next('step-living');
  await owner.choose('Indoor');
  await next('step-plants');
  await owner.pick('plants', ['lily']);
  await stop('plant-search');
  await next('step-cleaners');
  await owner.pick('products', []);
  await owner.tap('See the report');
  await stop('report-long-name');
  await owner.tap('Details: Hygiene with raw food');
  await stop('advice-contested');
  await owner.tap('Go back');
  for (const tab of ['Weight', 'Vet record', 'Reminders']) {
    await owner.tab(tab);
    await stop(`new-${tab.toLowerCase().replace(' ', '-')}`);
  }
}

async function report(owner, stop, account) {
  await signInToSamples(owner, account);
  await stop('cats');
  await owner.open('Miso');
  await stop('report');
  await owner.tap('Details: Lilies and cats');
  await stop('advice');
  await owner.tap('Sources');
  await stop('advice-sources');
  await owner.tap('Done');
  await stop('report-undo');
  await owner.tap('Hide message');
  await owner.open('Closed items');
  await stop('closed');
  await owner.tap('Go back');
  await owner.tap('Edit Miso');
  await stop('edit-cat');
  await owner.tap('Delete Miso');
  await stop('delete-cat');
  await owner.tap('Cancel');
  await owner.open('Plants');
  await stop('edit-plants');
  await owner.tap('Go back');
  await owner.open('Your vet’s phone');
  await stop('edit-vet');
}

async function records(owner, stop, account) {
  await signInToSamples(owner, account);
  await owner.open('Miso');
  await owner.tab('Weight');
  await stop('weight');
  await owner.tap('Add a weight');
  await stop('weight-form');
  await owner.type('Weight in kg', '10');
  await owner.tap('Save');
  await stop('weight-question');
  await owner.tap('Let me check');
  await owner.tap('Go back');
  await owner.tab('Vet record');
  await stop('vet-record');
  await owner.open('Visit prep');
  await stop('visit-prep');
  await owner.tap('Go back');
  await owner.open('Yearly check-up');
  await stop('visit');
  await owner.tap('Open photo 1');
  await stop('photo');
  await owner.tap('Close the photo');
  await owner.tap('Edit');
  await stop('visit-form');
}

async function urgent(owner, stop, account) {
  await signInToSamples(owner, account);
  await owner.tap('Worried? Check urgent signs');
  await stop('urgent-check');
  await owner.tick('Open-mouth');
  await stop('see-a-vet-which');
  await owner.choose('Otto');
  await stop('see-a-vet');
  await owner.tap('Go to the report');
  await stop('report-urgent');
  await owner.tap('Details: See a vet today');
  await stop('advice-urgent');
  await owner.tap('Done');
  await stop('close-urgent');
}

async function settings(owner, stop, account) {
  await signInToSamples(owner, account);
  await owner.tap('Reminders');
  await stop('reminders');
  await owner.open('Book the senior check-up');
  await stop('reminder-form');
  await owner.tap('Go back');
  await owner.tap('Go back');
  await owner.setOffline(true);
  await owner.text('Offline').waitFor();
  await stop('cats-offline');
  await owner.tap('Settings');
  await stop('settings');
  await owner.tap('Delete account');
  await owner.tap('Yes, delete everything');
  await owner.problem().waitFor();
  await stop('delete-account');
}

export const TOURS = { firstRun, report, records, urgent, settings };
