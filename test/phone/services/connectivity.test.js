import { connectivity } from '../../../src/services/connectivity.js';
import { settle } from '../support/nativeParts.js';
import { system } from '../support/system.js';

test('only a known lack of a connection is offline, and no address is polled', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();
  system.setConnected(false);
  const unsubscribe = connectivity.subscribe(listener);
  await settle();
  expect(listener).toHaveBeenLastCalledWith(true);

  for (const [isConnected, isOffline] of [
    [null, false],
    [false, true],
    [true, false],
  ]) {
    system.setConnected(isConnected);
    expect(listener).toHaveBeenLastCalledWith(isOffline);
  }
  expect(fetch).not.toHaveBeenCalled();

  unsubscribe();
  system.setConnected(false);
  expect(listener).toHaveBeenCalledTimes(4);
});
