import { ApiError } from '../errors.js';

/** Parses a body, query or path, or answers 400 with `message` or else the schema's own. */
export function parseInput(schema, input, message) {
  const { data, error } = schema.safeParse(input ?? {});
  if (error) throw new ApiError(400, 'invalid_request', message ?? error.issues[0].message);
  return data;
}
