import { connectivity } from './connectivity.js';
import { device } from './device.js';
import { storage } from './storage.js';

/** The adapters that are the same in every build. An entry point adds backend and crashReports. */
export const phoneServices = { connectivity, device, storage };
