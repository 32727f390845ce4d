import { DAY_MS } from './clock';

export const MAX_PERSONAS = 9;
export const MAX_PERSONA_NAME_LENGTH = 30;
export const MAX_PERSONA_NOTE_LENGTH = 200;
export const MAX_GROUP_MEMBERS = 20;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ENVELOPE_BYTES = 64 * 2 ** 10;
export const MAX_ENVELOPES_PER_BATCH = 100;
export const MAX_ATTACHMENT_BYTES = 25 * 2 ** 20;
export const MAIL_STORAGE_BYTES = 2 ** 30;
export const MONTHLY_FREE_TEXTS = 100;
export const MONTHLY_FREE_MINUTES = 60;
export const EXPIRY_WARNING_MS = DAY_MS;
export const OUTBOX_TIMEOUT_MS = DAY_MS;
export const ENVELOPE_RETENTION_MS = 30 * DAY_MS;
export const NUMBER_QUARANTINE_MS = 90 * DAY_MS;
