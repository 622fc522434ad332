export * as fields from './fields.js';
export * from './limits.js';
export * from './records.js';
export * from './signIn.js';
