import axios from 'axios';
import type { AxiosResponse } from 'axios';
import { decodeJson, encodeJson } from '../../../common/encoding';
import { AppError, getErrorCode, parseErrorBody } from '../../../common/errors';
import { SERVER_TIME_HEADER } from '../../../common/requestSigning';
import type { Endpoint, EndpointResponse } from '../../../common/wire/endpoint';
import type { ServerClock } from '../clock/serverClock';
import type { Device } from '../device';
import type { KeyPair } from '../device/sodium';
import { signRequest } from './signRequest';
import type { ApiClient, RequestOptions } from './types';

const JSON_TIMEOUT_MS = 30_000;
const BINARY_TIMEOUT_MS = 300_000;

interface ApiClientOptions {
  serverUrl: string;
  clock: ServerClock;
  device: Pick<Device, 'network' | 'sodium'>;
  signingKeyPair: KeyPair;
}

interface RequestInput extends RequestOptions {
  params?: unknown;
  body?: unknown;
}

function buildPath(template: string, params: unknown): string {
  return template.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent((params as Record<string, string | number>)[name]),
  );
}

function encodeBody(endpoint: Endpoint, body: unknown): Uint8Array {
  if (!endpoint.body) {
    return new Uint8Array(0);
  }
  // axios sends a view's whole underlying buffer, so the bytes are copied into their own.
  return new Uint8Array(
    endpoint.body === 'binary' ? (body as Uint8Array) : encodeJson(body),
  );
}

function decodeResponse(
  endpoint: Endpoint,
  response: AxiosResponse<ArrayBuffer>,
): unknown {
  const bytes = new Uint8Array(response.data);
  if (response.status >= 300) {
    throw parseErrorBody(decodeJson(bytes));
  }
  return endpoint.response === 'binary'
    ? bytes
    : endpoint.response.parse(decodeJson(bytes));
}

export function createApiClient({
  serverUrl,
  clock,
  device,
  signingKeyPair,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    responseType: 'arraybuffer',
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
  const pendingRequests = new Set<AbortController>();
  let isClosed = false;

  async function sendRequest(
    endpoint: Endpoint,
    input: RequestInput,
  ): Promise<AxiosResponse<ArrayBuffer>> {
    const { method } = endpoint;
    const path = buildPath(endpoint.path, input.params);
    const body = encodeBody(endpoint, input.body);
    const headers = signRequest(device.sodium, signingKeyPair, {
      method,
      path,
      body,
      timestamp: clock.now(),
    });
    if (endpoint.body) {
      headers['content-type'] =
        endpoint.body === 'binary'
          ? 'application/octet-stream'
          : 'application/json';
    }
    const isBinary =
      endpoint.body === 'binary' || endpoint.response === 'binary';
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    input.signal?.addEventListener('abort', abortRequest);
    pendingRequests.add(controller);
    try {
      return await http.request<ArrayBuffer>({
        method,
        url: path,
        headers,
        data: endpoint.body ? body.buffer : undefined,
        signal: controller.signal,
        timeout: isBinary ? BINARY_TIMEOUT_MS : JSON_TIMEOUT_MS,
      });
    } catch {
      // The axios error is dropped because it holds the request's body and headers.
      throw new AppError(
        'NO_CONNECTION',
        `${method} ${endpoint.path} got no response`,
      );
    } finally {
      pendingRequests.delete(controller);
      input.signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function attemptRequest(
    endpoint: Endpoint,
    input: RequestInput,
  ): Promise<unknown> {
    if (isClosed || input.signal?.aborted || !device.network.isOnline()) {
      throw new AppError('NO_CONNECTION');
    }
    const response = await sendRequest(endpoint, input);
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTime) {
      // A proxy or a captive portal answered in place of the server.
      throw new AppError(
        'NO_CONNECTION',
        `status ${response.status} has no ${SERVER_TIME_HEADER} header`,
      );
    }
    clock.synchronise(serverTime);
    return decodeResponse(endpoint, response);
  }

  return {
    async request(endpoint, input) {
      const response = await attemptRequest(endpoint, input).catch(
        (error: unknown) => {
          if (getErrorCode(error) !== 'CLOCK_SKEW') {
            throw error;
          }
          // The refusal carried the server's time, so the second timestamp is right.
          return attemptRequest(endpoint, input);
        },
      );
      return response as EndpointResponse<typeof endpoint>;
    },
    close() {
      isClosed = true;
      pendingRequests.forEach(controller => controller.abort());
    },
  };
}
