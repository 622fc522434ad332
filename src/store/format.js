// How the phone's data is laid out in storage. docs/architecture.md describes each key.

const FORMAT = 1;

export const ACCOUNT_KEY = 'forewhisker/account';

export function accountPrefix(accountId) {
  return `forewhisker/${accountId}/`;
}

export function encode(value) {
  return JSON.stringify({ format: FORMAT, value });
}

/** The stored value, or undefined if the text is damaged or in a format that is not known. */
export function decode(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}
