import { randomBytes } from 'node:crypto';
import { makeResponse, parse } from 'sip';
import type { Headers, Message, Request, Response, Uri } from 'sip';

export const MAX_MESSAGE_BYTES = 16 * 2 ** 10;

export const CAPABILITY_HEADERS = {
  allow: 'INVITE, ACK, CANCEL, BYE, OPTIONS, UPDATE',
  supported: 'timer',
};

export const SDP_HEADERS = { 'content-type': 'application/sdp' };

const REASON_PHRASES: Record<number, string> = {
  100: 'Trying',
  180: 'Ringing',
  183: 'Session Progress',
  200: 'OK',
  400: 'Bad Request',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  420: 'Bad Extension',
  422: 'Session Interval Too Small',
  480: 'Temporarily Unavailable',
  481: 'Call/Transaction Does Not Exist',
  486: 'Busy Here',
  487: 'Request Terminated',
  488: 'Not Acceptable Here',
  491: 'Request Pending',
  500: 'Server Internal Error',
  503: 'Service Unavailable',
};

export interface ResponseContent {
  headers?: Partial<Headers>;
  content?: string;
}

export const createToken = (): string => randomBytes(12).toString('hex');

export const isSuccess = ({ status }: Response): boolean =>
  status >= 200 && status < 300;

export const buildResponse = (
  request: Request,
  status: number,
  content?: ResponseContent,
): Response =>
  makeResponse(request, status, REASON_PHRASES[status] ?? 'Failure', content);

/** Null unless `text` has the headers that every SIP message needs. */
export function parseMessage(text: string): Message | null {
  const message =
    text.length <= MAX_MESSAGE_BYTES ? parse(text.trimStart()) : undefined;
  if (!message) {
    return null;
  }
  const headers: Partial<Headers> = message.headers;
  const isComplete =
    headers.via?.[0]?.params.branch &&
    headers.from &&
    headers.to &&
    headers['call-id'] &&
    headers.cseq &&
    (headers['record-route'] ?? []).every(route => route.uri) &&
    ('status' in message
      ? message.status >= 100
      : message.method === headers.cseq.method);
  return isComplete ? message : null;
}

export function getContactUri({ headers }: Message): string | Uri | undefined {
  return Array.isArray(headers.contact) ? headers.contact[0]?.uri : undefined;
}

/** The lower-case values of a header that lists tokens. */
export const listTokens = ({ headers }: Message, name: string): string[] =>
  String(headers[name] ?? '')
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
