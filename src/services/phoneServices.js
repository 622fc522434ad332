import { Platform } from 'react-native';

import { connectivity } from './connectivity.js';
import { device } from './device.js';
import DialogPicker from './DialogPicker.js';
import { documents } from './documents.js';
import { photos } from './photos.js';
import { createScheduler } from './scheduler.js';
import { session } from './session.js';
import { storage } from './storage.js';
import WheelPicker from './WheelPicker.js';

/** The adapters that are the same in every build. An entry point adds backend and crashReports. */
export function createPhoneServices() {
  const inline = Platform.OS === 'ios';
  return {
    connectivity,
    datePicker: { inline, Picker: inline ? WheelPicker : DialogPicker },
    device,
    documents,
    photos,
    scheduler: createScheduler(),
    session,
    storage,
  };
}
