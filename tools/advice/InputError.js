/** Something wrong with what the editor gave the tool. Its message is all that is printed. */
export class InputError extends Error {}
