import type { Server } from 'node:http';
import type { FastifyReply } from 'fastify';
import type {
  Endpoint,
  EndpointBody,
  EndpointParams,
  EndpointResponse,
} from '../../../../common/wire/endpoint';

export interface RouteRequest<E extends Endpoint> {
  params: EndpointParams<E>;
  body: EndpointBody<E>;
  /** A keyed hash of the caller's IPv4 address or IPv6 prefix, for rate limits. */
  networkKey: string;
  /** For response headers, such as a binary response's content type. */
  reply: Pick<FastifyReply, 'header'>;
}

export type RouteHandler<E extends Endpoint, Caller> = (
  request: RouteRequest<E> & Caller,
) => Promise<EndpointResponse<E>> | EndpointResponse<E>;

export interface RouteOptions {
  /** In bytes; 64 KiB by default. */
  bodyLimit?: number;
}

export type AddRoute<Caller> = <E extends Endpoint>(
  endpoint: E,
  handler: RouteHandler<E, Caller>,
  options?: RouteOptions,
) => void;

export interface Http {
  /** A route that must be signed by an account's device key. */
  route: AddRoute<{ accountId: string }>;
  /** A route signed by any key, for callers that have no account yet. `publicKey` is base64. */
  selfSignedRoute: AddRoute<{ publicKey: string }>;
  unsignedRoute: AddRoute<object>;
  /** Every registered route, as `METHOD /path`. */
  routeNames: string[];
  server: Server;
  /** Must resolve before the first route is added. */
  registerOpenApi(): Promise<void>;
  /** Resolves to the listening URL. */
  listen(): Promise<string>;
  close(): Promise<void>;
}
