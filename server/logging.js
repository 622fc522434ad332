import { pinoHttp } from 'pino-http';

/** An error without its message, where database and mail errors quote addresses and records. */
export function describeFailure(error) {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.name,
    code: error.code ?? error.original?.code,
    smtpStatus: error.responseCode,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: describeFailure(error.cause),
  };
}

// The route's pattern stands in for the URL, which holds whatever the caller put there.
function describeRequest(req, res, responseTime) {
  return {
    method: req.method,
    route: req.route?.path,
    status: res.statusCode,
    ms: responseTime,
    failure: describeFailure(res.err),
  };
}

export function logRequests(logger) {
  return pinoHttp({
    logger,
    serializers: { req: () => undefined },
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (req, res, { responseTime }) => describeRequest(req, res, responseTime),
    customErrorObject: (req, res, _error, { responseTime }) =>
      describeRequest(req, res, responseTime),
  });
}
