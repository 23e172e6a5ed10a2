import { LogController } from 'fastify';

/** Logs listed properties only: the others can hold row values, receipts or connection settings. */
const serializeError = ({ name, code, message, stack, cause }) => ({
  type: name,
  code,
  message,
  stack,
  cause: cause instanceof Error ? serializeError(cause) : undefined,
});

/** Logs one line per request, with the route in place of the URL, which the client controls. */
class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, { method, routeOptions, ip }, { log, statusCode, elapsedTime }) {
    const route = routeOptions.url;
    log.info({ method, route, ip, statusCode, elapsedMs: Math.round(elapsedTime) }, 'request');
    if (error) log.error(error);
  }
}

export const createLoggingOptions = (level, stream) => ({
  logger: { level, stream, serializers: { err: serializeError } },
  logController: new RequestLogController(),
});
