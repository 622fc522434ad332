import { device } from '../../../src/services/device.js';
import { system } from '../support/system.js';

test.each([
  ['(555) 010-0199', 'tel:5550100199'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['\u202a+44 (0)20 7946 0000\u202c', 'tel:+442079460000'],
  ['(+49) 30 / 23125–000', 'tel:+493023125000'],
  ['+ 33 1.99.00.12.34', 'tel:+33199001234'],
])('%s is dialled as %s', async (typed, address) => {
  await device.dial(typed);
  expect(system.opened).toEqual([address]);
});

test('links and the phone’s settings open outside the app', async () => {
  await device.openLink('https://example.com/lilies');
  await device.openSettings();
  expect(system.opened).toEqual(['https://example.com/lilies', 'settings']);
});

test('each return to the foreground is told once, until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = device.onForeground(listener);
  ['inactive', 'background', 'active'].forEach(system.setAppState);
  unsubscribe();
  system.setAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('waitForIdle sets a timeout, so continuous rendering cannot block sync', async () => {
  const requestIdleCallback = jest.spyOn(globalThis, 'requestIdleCallback');
  await device.waitForIdle();
  expect(requestIdleCallback).toHaveBeenCalledWith(expect.any(Function), { timeout: 500 });
});
