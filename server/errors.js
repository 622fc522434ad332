/** A refusal that the caller is meant to see. Its message is fit to show an owner. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Also thrown by a store whose account was deleted while a request was on its way. */
export class SignedOutError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'Sign in again to continue.');
  }
}
