import type { FastifyRequest, FastifySchema } from 'fastify';
import { sql } from 'kysely';
import { decodeJson } from '../../../../common/encoding';
import { AppError } from '../../../../common/errors';
import type {
  Endpoint,
  EndpointBody,
  EndpointParams,
} from '../../../../common/wire/endpoint';
import type { Authenticator, Credentials } from '../authenticator';
import { toBuffer } from '../crypto';
import type { ServerCrypto } from '../crypto';
import type { Database } from '../database';
import type { Lifecycle } from '../lifecycle';
import { createApp } from './createApp';
import type { AppDependencies } from './createApp';
import { getNetwork } from './network';
import { registerOpenApi } from './openApi';
import type { AddRoute, Http, RouteHandler, RouteOptions } from './types';

interface Dependencies extends AppDependencies {
  database: Database;
  crypto: ServerCrypto;
  authenticator: Authenticator;
  lifecycle: Lifecycle;
}

/** Who the headers name. `credentials`, if any, are verified once the body has arrived. */
interface Claim<Caller> {
  caller: Caller;
  credentials?: Credentials;
  recheckCaller?(): Promise<unknown>;
}

const CLAIM_DECORATOR = 'claim';
/** Node's default of 511 overflows when every phone reconnects after a restart. */
const LISTEN_BACKLOG = 4096;
const EMPTY_BODY = Buffer.alloc(0);

function buildSchema({ params, body, response }: Endpoint): FastifySchema {
  return {
    ...(params && { params }),
    ...(body && body !== 'binary' && { body }),
    ...(response !== 'binary' && { response: { 200: response } }),
  };
}

function parseBody(endpoint: Endpoint, rawBody: Buffer): unknown {
  if (!endpoint.body) {
    return undefined;
  }
  try {
    return endpoint.body === 'binary' ? rawBody : decodeJson(rawBody);
  } catch {
    throw new AppError('INVALID_REQUEST', 'body is not valid UTF-8 JSON');
  }
}

export function createHttp(dependencies: Dependencies): Http {
  const { config, logger, database, crypto, authenticator, lifecycle } =
    dependencies;
  const app = createApp(dependencies);
  const routeNames: string[] = [];
  app.decorateRequest(CLAIM_DECORATOR, null);
  app.addHook('onRoute', ({ method, url }) => {
    routeNames.push(`${method} ${url}`);
  });

  app.get('/health', async () => ({ status: 'ok' }));
  app.get('/ready', async () => {
    if (lifecycle.isDraining()) {
      throw new AppError('NO_CONNECTION', 'the server is draining');
    }
    try {
      await sql`select 1`.execute(database);
    } catch (error) {
      logger.warn({ err: error }, 'readiness check failed');
      throw new AppError('NO_CONNECTION', 'the database is unreachable');
    }
    return { status: 'ok' };
  });

  function createRouteAdder<Caller>(
    { isSigned }: { isSigned: boolean },
    readClaim: (request: FastifyRequest) => Promise<Claim<Caller>>,
  ): AddRoute<Caller> {
    const getClaim = (request: FastifyRequest): Claim<Caller> =>
      request.getDecorator(CLAIM_DECORATOR);

    return <E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, Caller>,
      options: RouteOptions = {},
    ): void => {
      if (!config.ROLES.includes('api')) {
        return;
      }
      app.route({
        ...options,
        method: endpoint.method,
        url: endpoint.path,
        schema: buildSchema(endpoint),
        config: { endpoint, isSigned },
        // Runs before the body is read, so an unknown device cannot upload one.
        onRequest: async request =>
          request.setDecorator(CLAIM_DECORATOR, await readClaim(request)),
        preValidation: async request => {
          const { credentials, recheckCaller } = getClaim(request);
          const body = (request.body as Buffer | undefined) ?? EMPTY_BODY;
          if (credentials) {
            const content = { method: request.method, path: request.url, body };
            await authenticator.verifyRequest(credentials, content);
          }
          // A stolen phone could hold a request open until after its revocation.
          await recheckCaller?.();
          request.body = parseBody(endpoint, body);
        },
        handler: async (request, reply) => {
          const response = await handler({
            ...getClaim(request).caller,
            params: request.params as EndpointParams<E>,
            body: request.body as EndpointBody<E>,
            networkKey: crypto
              .computeKeyedHash('network', getNetwork(request.ip))
              .toString('base64'),
            reply,
          });
          return endpoint.response === 'binary'
            ? toBuffer(response as Uint8Array)
            : response;
        },
      });
    };
  }

  return {
    route: createRouteAdder({ isSigned: true }, async request => {
      const credentials = authenticator.readCredentials(request.headers);
      const requireAccountId = (): Promise<string> =>
        authenticator.requireAccountId(credentials.publicKey);
      return {
        caller: { accountId: await requireAccountId() },
        credentials,
        recheckCaller: requireAccountId,
      };
    }),
    selfSignedRoute: createRouteAdder({ isSigned: true }, async request => {
      const credentials = authenticator.readCredentials(request.headers);
      return { caller: { publicKey: credentials.publicKey }, credentials };
    }),
    unsignedRoute: createRouteAdder({ isSigned: false }, async () => ({
      caller: {},
    })),
    routeNames,
    server: app.server,
    registerOpenApi: () => registerOpenApi(app, config.PUBLIC_URL),
    listen: () =>
      app.listen({
        host: config.HOST,
        port: config.PORT,
        backlog: LISTEN_BACKLOG,
      }),
    close: () => app.close(),
  };
}
