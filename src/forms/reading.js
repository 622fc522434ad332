import { recordSchemas } from '@forewhisker/schema';

import { refusal } from '../utils/failures.js';

/**
 * Turns each field's `{ value }` or `{ error }` into a form's `{ fields, errors }`. A result with
 * `as` is stored under that name, while its error stays beside the field that was typed in.
 */
export function gather(results) {
  const fields = {};
  const errors = {};
  for (const [name, { value, error, as = name }] of Object.entries(results)) {
    if (error) errors[name] = error;
    else fields[as] = value;
  }
  return { fields, errors };
}

function check(schema, value) {
  const { data, error } = schema.safeParse(value);
  return { value: data, error: error?.issues[0].message };
}

/** Checks the named values by the rules that the store and the server apply to a record. */
export function checkFields(type, values, names) {
  return Object.fromEntries(
    names.map((name) => [name, check(recordSchemas[type].shape[name], values[name])]),
  );
}

/** The value as a schema reads it. Throws what is wrong with it, in words for the owner. */
export function insist(schema, typed) {
  const { value, error } = check(schema, typed);
  if (error) throw refusal(error);
  return value;
}
