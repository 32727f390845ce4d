declare module 'sip' {
  export type Parameters = Record<string, string | null | undefined>;

  export interface Uri {
    user?: string;
    host: string;
    /** NaN when the URI has none. */
    port: number;
    params: Parameters;
  }

  export interface NameAddress {
    name?: string;
    uri: string | Uri;
    params?: Parameters;
  }

  export interface Via {
    protocol: string;
    host: string;
    port?: number;
    params: Parameters;
  }

  export interface Headers {
    via: Via[];
    from: NameAddress;
    to: NameAddress;
    'call-id': string;
    cseq: { seq: number; method: string };
    contact?: NameAddress[] | '*';
    route?: NameAddress[];
    'record-route'?: NameAddress[];
    [name: string]: unknown;
  }

  export interface Request {
    method: string;
    uri: string | Uri;
    headers: Headers;
    content?: string;
  }

  export interface Response {
    status: number;
    reason: string;
    headers: Headers;
    content?: string;
  }

  export type Message = Request | Response;

  export function parse(text: string): Message | undefined;
  export function stringify(message: Message): string;
  export function parseUri(uri: string | Uri): Uri | undefined;
  export function stringifyUri(uri: string | Uri): string;
  export function makeResponse(
    request: Request,
    status: number,
    reason?: string,
    extension?: { headers?: Partial<Headers>; content?: string },
  ): Response;
}

declare module 'sip/digest' {
  import type { Request, Response } from 'sip';

  export function signRequest(
    session: object,
    request: Pick<Request, 'method' | 'uri' | 'content'> & { headers: object },
    challenge: Response,
    credentials: { user: string; password: string },
  ): void;
}
