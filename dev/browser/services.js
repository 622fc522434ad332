import { connectivity } from '../../src/services/connectivity.js';
import { device } from '../../src/services/device.js';
import { storage } from '../../src/services/storage.js';
import DateInput from './DateInput.js';
import { documents } from './documents.js';
import { showNotice } from './notices.js';
import { photos } from './photos.js';
import { createScheduler } from './scheduler.js';
import { session } from './session.js';
import { withSignInNotices } from './signInNotices.js';

// Safari does not implement requestIdleCallback, which `device.waitForIdle` calls.
window.requestIdleCallback ??= (callback) => setTimeout(callback);

async function openSettings() {
  showNotice({
    id: 'settings',
    title: 'A page cannot open your browser’s settings',
    text: 'Select the icon at the left of the address bar, then Site settings, to change what this page may do.',
  });
}

export const platformServices = {
  connectivity,
  datePicker: { inline: true, Picker: DateInput },
  device: { ...device, openSettings },
  documents,
  photos,
  scheduler: createScheduler(),
  session: withSignInNotices(session, {
    mailboxUrl: process.env.EXPO_PUBLIC_MAILBOX_URL,
    demoEmail: process.env.EXPO_PUBLIC_DEMO_EMAIL,
  }),
  storage,
};
