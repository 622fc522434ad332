export { phoneServices as platformServices } from '../../src/services/phoneServices.js';
