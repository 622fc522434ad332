/** A failure whose message was written for the owner to read. */
export function refusal(message, cause) {
  return Object.assign(new Error(message, { cause }), { name: 'Refusal' });
}

export function isBackendError(error) {
  return error?.name === 'BackendError';
}

/** Whether a failure is part of normal life, such as a lost signal, and so no bug to report. */
export function isExpected(error) {
  return error?.name === 'Refusal' || isBackendError(error);
}

/** Whether trying the same thing again may work. */
export function isUnreachable(error) {
  return isBackendError(error) && (!error.code || error.status >= 500);
}

/** What to tell the owner. A raw error is never shown. */
export function describeFailure(error) {
  if (isBackendError(error) && !error.code) {
    return 'Forewhisker could not be reached. Check your connection and try again.';
  }
  return isExpected(error) ? error.message : 'That did not work. Please try again.';
}
