import { ApiError } from '../errors.js';

// Express and its body parser mark a caller's mistakes with a status, but quote the input.
function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError(413, 'too_large', 'This request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', 'This request could not be read.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again soon.');
}

export function refuseUnknownRoute() {
  throw new ApiError(404, 'not_found', 'There is nothing at this address.');
}

export function answerError(error, _req, res, _next) {
  const { status, code, message, retryAfterSeconds } = asApiError(error);
  if (status >= 500) res.err = error;
  if (status === 401) res.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
  res.status(status).json({ error: { code, message } });
}
