import type { z } from 'zod';

/**
 * One HTTP route, declared once for the server and the client. Numbers and
 * addresses go in bodies, never in paths, which reverse proxies log.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` segments are filled from `params`. */
  path: string;
  params?: z.ZodObject;
  /** `'binary'` is application/octet-stream; a schema is JSON. */
  body?: z.ZodType | 'binary';
  response: z.ZodType | 'binary';
}

type Payload<Schema> = Schema extends 'binary'
  ? Uint8Array
  : Schema extends z.ZodType
    ? z.output<Schema>
    : undefined;

export type EndpointParams<E extends Endpoint> = Payload<E['params']>;
export type EndpointBody<E extends Endpoint> = Payload<E['body']>;
export type EndpointResponse<E extends Endpoint> = Payload<E['response']>;

export type EndpointInput<E extends Endpoint> = (E extends { params: unknown }
  ? { params: EndpointParams<E> }
  : { params?: undefined }) &
  (E extends { body: unknown }
    ? { body: EndpointBody<E> }
    : { body?: undefined });
