import { fastify } from 'fastify';
import type { FastifyInstance } from 'fastify';
import { prettifyError, ZodError } from 'zod';
import type { OutsideService } from './types';

export function createOutsideApp(
  services: OutsideService[],
  rigInfo: { mailDomain: string; serverUrl: string },
): FastifyInstance {
  const app = fastify({ forceCloseConnections: true });
  app.setErrorHandler((error, _request, reply) =>
    error instanceof ZodError
      ? reply.code(400).send({ message: prettifyError(error) })
      : reply.send(error),
  );
  app.register(
    async routes => {
      routes.get('/info', () =>
        Object.assign({}, rigInfo, ...services.map(service => service.info)),
      );
      services.forEach(service => service.registerRoutes?.(routes));
    },
    { prefix: '/outside' },
  );
  return app;
}
