import type { ErrorCode } from '../../../common/errors';
import type { MailFolder, MailStorage } from '../../../common/wire/mail';
import type {
  MailAttachment,
  MailBody,
  MailPart,
  MailParty,
  MailSummary,
} from '../../../common/wire/mailContent';
import type { MediaFile } from '../media/types';

export type { MailAttachment, MailBody, MailFolder, MailParty, MailStorage };

export const MAIL_TOPIC = 'mail';
export const MAIL_DRAFTS_TOPIC = 'mailDrafts';
export const STORAGE_WARNING_RATIO = 0.8;

/** Promotions is the part of the inbox folder that holds bulk mail. */
export type MailListName = MailFolder | 'promotions';
export type DeliveryStatus = 'sending' | 'sent' | 'failed';

export interface DeliveryFailure {
  /** Null if the mail reached no recipient. */
  address: string | null;
  code: ErrorCode;
}

export interface StoredSummary extends Omit<MailSummary, 'body'> {
  /** Null for a mail that cannot be decrypted. */
  body: MailPart | null;
}

export interface Mail extends StoredSummary {
  id: string;
  personaId: string;
  /** The persona's address that received or sent it. */
  lineId: string;
  folder: MailFolder;
  sequence: number;
  receivedAt: number;
  isRead: boolean;
  /** Null for received mail. */
  deliveryStatus: DeliveryStatus | null;
  failures: DeliveryFailure[];
  /** Null once the server has the mail. */
  unsentRecipients: string[] | null;
}

export interface MailPage {
  /** Newest first. */
  mails: Mail[];
  nextCursor: number | null;
}

/** A body as the reader shows it. */
export interface MailContent {
  body: MailBody;
  /** Sanitised: it runs and loads nothing. */
  html: string;
  /** The real destination of each link in `html`. */
  links: ReadonlyMap<string, string>;
  blockedImageCount: number;
  trackerCount: number;
}

export interface DraftFields {
  /** Addresses as typed. */
  to: string;
  cc: string;
  subject: string;
  html: string;
}

export interface Draft extends DraftFields {
  id: string;
  personaId: string;
  files: MediaFile[];
  inReplyTo: string | null;
  references: string[];
  /** The persona's address that the quoted mail used, which may have changed since. */
  originalAddress: string | null;
  /** Attachments of a forwarded mail whose metadata could not be removed. */
  omittedFileNames: string[];
}

export interface SavedDraft extends Draft {
  updatedAt: number;
}

export type DraftSource =
  | { kind: 'new'; to?: string; subject?: string }
  | { kind: 'saved'; draftId: string }
  | { kind: 'reply' | 'replyAll' | 'forward' | 'copy'; mailId: string };

/** `origin` is Sent for outgoing mail, and otherwise Inbox. */
export type MoveTarget = 'origin' | 'trash' | 'blocked';

export interface MailModule {
  /** Sends local changes, then reads the server's. Rejects if it cannot be reached. */
  syncMail(): Promise<void>;
  /** The server's figure when it can be reached, and otherwise the last one seen. */
  getStorageUsage(): Promise<MailStorage>;
  getCachedStorageUsage(): Promise<MailStorage>;

  listMails(
    personaId: string,
    listName: MailListName,
    cursor?: number | null,
  ): Promise<MailPage>;
  /** Matches word prefixes in summaries and opened bodies, in every folder. */
  searchMails(
    personaId: string,
    query: string,
    cursor?: number | null,
  ): Promise<MailPage>;
  findMail(mailId: string): Promise<Mail | null>;
  /** By persona id. */
  getUnreadCounts(listName: MailListName): Promise<Record<string, number>>;

  /** These three work offline. */
  moveMails(mailIds: string[], target: MoveTarget): Promise<void>;
  setRead(mailIds: string[], isRead: boolean): Promise<void>;
  deleteMails(mailIds: string[]): Promise<void>;
  emptyFolder(personaId: string, folder: 'trash' | 'blocked'): Promise<void>;

  /** Downloads the body once. Remote images come through the server and are not stored. */
  loadContent(
    mailId: string,
    options?: { loadsImages: boolean },
  ): Promise<MailContent>;
  /** Downloads the attachment once, and resolves with its id in the file store. */
  loadAttachment(mailId: string, attachment: MailAttachment): Promise<string>;
  unsubscribe(mailId: string): Promise<void>;

  /** Stores nothing until `saveDraft`. */
  prepareDraft(personaId: string, source: DraftSource): Promise<Draft>;
  listDrafts(personaId: string): Promise<SavedDraft[]>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  /** Queues the mail from the persona's current address, and resolves with its id. */
  sendDraft(draft: Draft): Promise<string>;
  /** Sends again to the recipients that failed. */
  retryMail(mailId: string): Promise<void>;
}
