import { fastify } from 'fastify';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { SECOND_MS } from '../../../../common/clock';
import type { Clock } from '../../../../common/clock';
import { AppError, ERROR_STATUSES } from '../../../../common/errors';
import type { ErrorBody } from '../../../../common/errors';
import { SERVER_TIME_HEADER } from '../../../../common/requestSigning';
import type { Config } from '../../config';
import { REQUEST_TIMEOUT_MS } from '../authenticator';
import type { Metrics } from '../metrics';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 2 ** 10;

export interface AppDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
}

function buildErrorBody(error: FastifyError | AppError): ErrorBody {
  if (error instanceof AppError) {
    return { error: error.code, message: error.message };
  }
  if (error.statusCode === 413) {
    return { error: 'PAYLOAD_TOO_LARGE', message: error.message };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { error: 'INVALID_REQUEST', message: error.message };
  }
  return { error: 'INTERNAL_ERROR', message: 'internal server error' };
}

/** Fastify with the behaviour that every route shares. Its own logger stays off, because it records URLs and IP addresses. */
export function createApp(dependencies: AppDependencies): FastifyInstance {
  const { config, clock, logger, metrics } = dependencies;

  function sendError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const body = buildErrorBody(error);
    if (body.error === 'INTERNAL_ERROR') {
      logger.error(
        { err: error, method: request.method, route: request.routeOptions.url },
        'request failed',
      );
    }
    // Errors from the router skip the onSend hook.
    reply.header(SERVER_TIME_HEADER, clock.now());
    reply.status(ERROR_STATUSES[body.error]).send(body);
  }

  const app = fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new AppError('NOT_FOUND', 'no route matches the method and path');
  });

  // Signatures cover the raw bytes, so JSON is parsed after verification.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    reply.header('x-content-type-options', 'nosniff');
    // A phone's HTTP cache is not encrypted.
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    // A keep-alive connection that was busy when shutdown began would delay it.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    metrics.recordRequest(
      {
        method,
        route: routeOptions.url ?? 'unmatched',
        status: reply.statusCode,
      },
      reply.elapsedTime / SECOND_MS,
    );
    done();
  });
  return app;
}
