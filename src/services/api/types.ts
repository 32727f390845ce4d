import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '../../../common/wire/endpoint';

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with an `AppError`: NO_CONNECTION if the server was not reached or `signal` aborted. */
  request<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & RequestOptions,
  ): Promise<EndpointResponse<E>>;
  /** Aborts requests in flight and refuses new ones. */
  close(): void;
}
