import { render } from '@testing-library/react-native';

import ScrubbingBoundary from '../../../src/services/ScrubbingBoundary.js';
import { linkFirebase, unlinkFirebase } from '../support/firebase.js';
import { settle } from '../support/nativeParts.js';

const nativeCrash = jest.fn();
let rejectionTracker;

function weighCat() {
  return new TypeError('Miso has no weight\nana@example.com');
}

// Crashlytics sets its hooks once for each load of its module, as it does once for each app start.
function startApp() {
  jest.resetModules();
  nativeCrash.mockClear();
  ErrorUtils.setGlobalHandler(nativeCrash);
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejectionTracker = options),
  };
  return require('../../../src/services/crashReports.js').createCrashReports();
}

const WAYS_TO_FAIL = [
  ['recorded', (thrown, crashReports) => crashReports.record(thrown)],
  ['uncaught', (thrown) => ErrorUtils.getGlobalHandler()(thrown, true)],
  ['rejected', (thrown) => rejectionTracker.onUnhandled(1, thrown)],
];

afterEach(unlinkFirebase);

test('a build without Firebase starts, and sets no hooks', async () => {
  const crashReports = startApp();
  await crashReports.setEnabled(true);
  crashReports.record(weighCat());
  expect(crashReports.available).toBe(false);
  expect(ErrorUtils.getGlobalHandler()).toBe(nativeCrash);
});

describe.each(WAYS_TO_FAIL)('something %s', (_way, fail) => {
  async function failWith(thrown, { atStart, now }) {
    const firebase = linkFirebase({ hasConsent: atStart });
    const crashReports = startApp();
    await crashReports.setEnabled(now);
    fail(thrown, crashReports);
    await settle();
    return firebase;
  }

  test('reaches Crashlytics with its type and frames, and without the cat’s name', async () => {
    const { errors, received } = await failWith(weighCat(), { atStart: true, now: true });
    expect(errors).toMatchObject([{ message: 'TypeError' }]);
    expect(errors[0].frames[0].fn).toBe('weighCat');
    expect(JSON.stringify(received)).not.toMatch(/Miso|example/);
  });

  test('is reported without its text if it is no error', async () => {
    const { errors, received } = await failWith('Miso', { atStart: true, now: true });
    expect(errors).toMatchObject([{ message: 'NonError' }]);
    expect(JSON.stringify(received)).not.toContain('Miso');
  });

  test.each([
    ['never given', false],
    ['withdrawn', true],
  ])('is not reported if consent was %s', async (_name, atStart) => {
    const { received, hasConsent } = await failWith(weighCat(), { atStart, now: false });
    expect(received).toEqual([]);
    expect(hasConsent).toBe(false);
  });
});

test.each([true, false])('the native crash quotes no message (consent: %s)', async (hasConsent) => {
  linkFirebase({ hasConsent });
  startApp();
  await ErrorUtils.getGlobalHandler()(weighCat(), true);
  const [[error, isFatal]] = nativeCrash.mock.calls;
  expect(isFatal).toBe(true);
  expect(error.message + error.stack).not.toContain('Miso');
});

test.each([
  ['before consent are deleted', false, 0],
  ['with consent are kept', true, 1],
])('crashes stored %s', async (_name, hasConsent, left) => {
  const firebase = linkFirebase({ hasConsent });
  firebase.storedCrashes = 1;
  await startApp().setEnabled(true);
  expect(firebase).toMatchObject({ hasConsent: true, storedCrashes: left });
});

test('a render error that the app does not catch reaches React scrubbed', () => {
  function Broken() {
    throw weighCat();
  }
  expect(() => render(<Broken />, { wrapper: ScrubbingBoundary })).toThrow(/^TypeError$/);
});
