import { SERVER_URL } from '@env';
import type { ClientConfig } from './app.config';

export function readClientConfig(): ClientConfig {
  const serverUrl = SERVER_URL.trim().replace(/\/+$/, '').toLowerCase();
  if (!/^https?:\/\/[^\s/?#@]+$/.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an origin such as https://selvary.example; got "${SERVER_URL}"`,
    );
  }
  return { serverUrl };
}
