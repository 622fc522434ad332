import { ApiError, SignedOutError } from '../errors.js';

export function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/** Refuses what the proxy marks as plain HTTP. An unmarked request came from this machine. */
export function requireHttps(req, _res, next) {
  if (req.get('X-Forwarded-Proto') && !req.secure) {
    throw new ApiError(403, 'https_required', 'This server answers only over HTTPS.');
  }
  next();
}

/** Sets `req.session` to `{ id, accountId, lastStamp }`, or answers 401. */
export function requireSession(sessions) {
  return async (req, _res, next) => {
    const token = req.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new SignedOutError();
    req.session = await sessions.authenticate(token);
    next();
  };
}
