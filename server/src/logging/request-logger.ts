import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern instead of the URL, which can hold a token, book or search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          duration_ms: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
