import { createPhoneServices } from '../../src/services/phoneServices.js';

export const platformServices = createPhoneServices();
