import { SERVER_URL } from '@env';
import { SENTRY_DSN } from '@env/optional';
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

/** Empty if this build sends no crash reports. */
export function readSentryDsn(): string {
  return SENTRY_DSN?.trim() ?? '';
}
