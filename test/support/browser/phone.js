import { findChromium } from '../chromium.js';

/** A Playwright context's options for a phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function launchOptions() {
  return {
    executablePath: findChromium(),
    // The browser itself can then look up no host, so only loopback addresses are reachable.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
  };
}
