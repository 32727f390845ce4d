import { randomBytes, randomUUID } from 'node:crypto';
import sodium from 'sodium-native';
import type { Clock } from '../../common/clock';
import type { Country } from '../../common/dialling';
import { encodeJson } from '../../common/encoding';
import { AppError } from '../../common/errors';
import type { ErrorBody } from '../../common/errors';
import {
  buildRequestSigningInput,
  NONCE_BYTES,
  SIGNATURE_HEADERS,
} from '../../common/requestSigning';
import { accountEndpoints } from '../../common/wire/accounts';
import { addressEndpoints } from '../../common/wire/addresses';
import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '../../common/wire/endpoint';
import type { NewLine } from '../../common/wire/lines';
import { numberEndpoints } from '../../common/wire/numbers';
import { personaEndpoints } from '../../common/wire/personas';
import { hashBody } from '../../server/src/services/crypto';

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Uint8Array;
}

interface ApiServer {
  url: string;
  clock: Clock;
}

export type ApiDevice = ReturnType<typeof createApiDevice>;
export type ApiAccount = Awaited<ReturnType<typeof createApiAccount>>;

export const createRandomBase64 = (byteCount: number) =>
  randomBytes(byteCount).toString('base64');

/** A line whose keys are random bytes, since the server holds them opaquely. */
export const buildNewLine = (): NewLine => ({
  id: randomUUID(),
  identityPublicKey: createRandomBase64(32),
  inboxPublicKey: createRandomBase64(32),
  inboxKeySignature: createRandomBase64(64),
  encryptedKeys: createRandomBase64(96),
});

/** Resolves to JSON or bytes, and throws the server's `AppError`. */
export async function sendRequest(
  serverUrl: string,
  { path, ...init }: RawRequest,
): Promise<unknown> {
  const response = await fetch(serverUrl + path, init as RequestInit);
  if (!response.ok) {
    const { error, message } = (await response.json()) as ErrorBody;
    throw new AppError(error, message);
  }
  return response.headers.get('content-type')?.includes('json')
    ? response.json()
    : new Uint8Array(await response.arrayBuffer());
}

/** A signing HTTP client with a new device key that has no account. */
export function createApiDevice(server: ApiServer) {
  const publicKeyBytes = Buffer.alloc(sodium.crypto_sign_PUBLICKEYBYTES);
  const secretKey = Buffer.alloc(sodium.crypto_sign_SECRETKEYBYTES);
  sodium.crypto_sign_keypair(publicKeyBytes, secretKey);
  const publicKey = publicKeyBytes.toString('base64');

  function signMessage(message: Uint8Array) {
    const signature = Buffer.alloc(sodium.crypto_sign_BYTES);
    sodium.crypto_sign_detached(signature, Buffer.from(message), secretKey);
    return signature.toString('base64');
  }

  function signRequest(
    content: Omit<RawRequest, 'headers'>,
    timestamp = server.clock.now(),
  ): RawRequest {
    const nonce = createRandomBase64(NONCE_BYTES);
    const bodyHash = hashBody(content.body ?? new Uint8Array());
    const headers = {
      [SIGNATURE_HEADERS.publicKey]: publicKey,
      [SIGNATURE_HEADERS.timestamp]: String(timestamp),
      [SIGNATURE_HEADERS.nonce]: nonce,
      [SIGNATURE_HEADERS.signature]: signMessage(
        buildRequestSigningInput({ ...content, bodyHash, timestamp, nonce }),
      ),
    };
    return { ...content, headers };
  }

  function buildRequest<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
  ) {
    const params = (input?.params ?? {}) as Record<string, string>;
    const isJson = typeof endpoint.body === 'object';
    return signRequest({
      method: endpoint.method,
      path: endpoint.path.replace(/:(\w+)/g, (_, name) => `${params[name]}`),
      body: isJson
        ? encodeJson(input?.body)
        : (input?.body as Uint8Array | undefined),
    });
  }

  const request = <E extends Endpoint>(endpoint: E, input?: EndpointInput<E>) =>
    sendRequest(server.url, buildRequest(endpoint, input)) as Promise<
      EndpointResponse<E>
    >;

  return { publicKey, signMessage, signRequest, buildRequest, request };
}

/** Registers a new account and returns its signing client. */
export async function createApiAccount(server: ApiServer) {
  const device = createApiDevice(server);
  const registration = {
    recoveryPublicKey: createRandomBase64(32),
    encryptedBackupKeyring: createRandomBase64(64),
  };
  await device.request(accountEndpoints.create, { body: registration });

  async function createPersona(expiresAt: number | null = null) {
    const id: string = randomUUID();
    await device.request(personaEndpoints.create, {
      body: { id, encryptedDetails: createRandomBase64(48), expiresAt },
    });
    return id;
  }

  async function findAvailableNumber(country: Country = 'US') {
    const [offer] = await device.request(numberEndpoints.search, {
      body: { country, prefix: '' },
    });
    if (!offer) {
      throw new Error(`no ${country} number is in stock`);
    }
    return offer.e164;
  }

  async function assignNumber(
    personaId: string,
    options: { e164?: string; line?: NewLine } = {},
  ) {
    const e164 = options.e164 ?? (await findAvailableNumber());
    const body = { e164, line: options.line ?? buildNewLine() };
    await device.request(numberEndpoints.assign, {
      params: { personaId },
      body,
    });
    return body;
  }

  async function assignAddress(
    personaId: string,
    options: {
      localPart?: string;
      expiresAt?: number | null;
      line?: NewLine;
    } = {},
  ) {
    const body = {
      localPart: randomBytes(8).toString('hex'),
      expiresAt: null,
      line: buildNewLine(),
      ...options,
    };
    await device.request(addressEndpoints.assign, {
      params: { personaId },
      body,
    });
    return body;
  }

  return {
    ...device,
    registration,
    listPersonas: () => device.request(personaEndpoints.list),
    createPersona,
    findAvailableNumber,
    assignNumber,
    assignAddress,
  };
}
