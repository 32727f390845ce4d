import { fastifySwagger } from '@fastify/swagger';
import type { SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ERROR_STATUSES } from '../../../../common/errors';
import { SIGNATURE_HEADERS } from '../../../../common/requestSigning';
import type { Endpoint } from '../../../../common/wire/endpoint';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
    isSigned?: boolean;
  }
}

const HEADER_NAMES: string[] = Object.values(SIGNATURE_HEADERS);
const BINARY_CONTENT = {
  content: {
    'application/octet-stream': {
      schema: { type: 'string', format: 'binary' },
    },
  },
};
const ERROR_SCHEMA = {
  $id: 'Error',
  description: 'A failure. Each `error` code has one HTTP status.',
  type: 'object',
  required: ['error', 'message'],
  properties: {
    error: { type: 'string', enum: Object.keys(ERROR_STATUSES) },
    message: { type: 'string' },
  },
};

/** Adds what the zod schemas do not say: binary bodies, errors and signing. */
const describeRoute: SwaggerTransform = document => {
  const { schema, url } = jsonSchemaTransform(document);
  const { endpoint, isSigned } = document.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...(endpoint?.body === 'binary' && { body: BINARY_CONTENT }),
      response: {
        200: BINARY_CONTENT,
        ...(schema.response as object | undefined),
        default: { $ref: `${ERROR_SCHEMA.$id}#` },
      },
      security: isSigned
        ? [Object.fromEntries(HEADER_NAMES.map(name => [name, []]))]
        : [],
    },
  };
};

/** Serves `/openapi.json`, which describes the routes that are added after this resolves. */
export async function registerOpenApi(
  app: FastifyInstance,
  publicUrl: string,
): Promise<void> {
  app.get('/openapi.json', async () => app.swagger());
  app.addSchema(ERROR_SCHEMA);
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Selvary', version: '1' },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: Object.fromEntries(
          HEADER_NAMES.map(name => [
            name,
            { type: 'apiKey', in: 'header', name } as const,
          ]),
        ),
      },
    },
    refResolver: { buildLocalReference: schema => String(schema.$id) },
    transform: describeRoute,
  });
}
