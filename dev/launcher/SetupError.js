/** Something that the person at the terminal can put right. Printed without a stack. */
export class SetupError extends Error {
  name = 'SetupError';
}
