import type { Unsubscribe } from '../../../common/subscription';
import type { Gif } from '../../../common/wire/media';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';
import type {
  Coordinates,
  MediaSource,
  PickedFile,
} from '../../services/device/media';
import type { AttachmentDescriptor } from './descriptor';

export type { AttachmentDescriptor, Coordinates, Gif, MediaSource };

export const MEDIA_TOPIC = 'media';

export type MediaKind = 'photo' | 'video' | 'gif' | 'voice' | 'document';

/**
 * `stored` is on this phone. `queued` downloads by itself, `remote` on
 * request, and `unavailable` has expired or does not match its descriptor.
 */
export type FileState = 'stored' | 'queued' | 'remote' | 'unavailable';

export interface MediaFile {
  id: string;
  personaId: string;
  kind: MediaKind;
  state: FileState;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** As displayed, after rotation. */
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** A small JPEG, in base64. */
  thumbnail: string | null;
  /** One byte of loudness for each bar, in base64. */
  waveform: string | null;
}

export interface UploadKey {
  personaId: string;
  uploadId: string;
}

export interface FileContent {
  bytes: Uint8Array;
  name?: string;
  /** Used only if the content is of no known format. */
  mimeType?: string;
  durationMs?: number;
}

/** A decrypted copy in the private plaintext directory. */
export interface PlaintextFile {
  uri: string;
  /** The copy is deleted once every holder has released it. */
  release(): Promise<void>;
}

export interface PlaybackState {
  fileId: string;
  isPlaying: boolean;
  positionMs: number;
}

export interface RecordingState {
  durationMs: number;
  /** Loudness samples from 0 to 1, oldest first. */
  levels: number[];
  /** The microphone is off, and what was recorded can still be sent. */
  isStopped: boolean;
}

export interface VoiceRecording {
  finish(): Promise<MediaFile>;
  /** Does nothing after `finish`. */
  discard(): Promise<void>;
}

export interface PickResult {
  files: MediaFile[];
  /** Why each of the other chosen files was refused. */
  errors: unknown[];
}

/**
 * A row owns a file through a column with `createFileOwnerTriggers`. A file is
 * deleted with its last owner, or at the next start if it never had one.
 */
export interface MediaModule {
  /**
   * The one path for outgoing files. Pictures, video and M4A lose their
   * metadata and name; other documents pass unchanged. Rejects with
   * ATTACHMENT_TOO_LARGE or MEDIA_UNSUPPORTED. The source is not deleted.
   */
  importFile(
    personaId: string,
    source: PickedFile | FileContent,
  ): Promise<MediaFile>;
  /** Asks for permission, opens the camera or library, and imports the choice. */
  pickMedia(personaId: string, source: MediaSource): Promise<PickResult>;
  pickDocuments(personaId: string): Promise<PickResult>;
  /** Stores received bytes unchanged. Inside a transaction, pass it. */
  storeBytes(
    personaId: string,
    content: FileContent,
    transaction?: Database,
  ): Promise<MediaFile>;
  /** Deletes a file that has no owner, such as one removed from a composer. */
  discardFile(fileId: string): Promise<void>;
  getFile(fileId: string, transaction?: Database): Promise<MediaFile>;
  readBytes(fileId: string): Promise<Uint8Array>;
  openPlaintext(fileId: string): Promise<PlaintextFile>;
  /** Shows the file in the system's viewer. */
  openFile(fileId: string): Promise<void>;
  shareFile(fileId: string): Promise<void>;
  /** Resolves to false if the user cancels. */
  saveFile(fileId: string): Promise<boolean>;

  /**
   * Resumes where it stopped, and is idempotent. Until `shareUpload`, the
   * upload is deleted with the file. With `isBackup` it does not expire.
   */
  uploadFile(
    fileId: string,
    options?: { isBackup: boolean },
  ): Promise<AttachmentDescriptor>;
  /** Lets the upload outlive this phone's file, for its recipients. */
  shareUpload(transaction: Transaction, fileId: string): Promise<UploadKey>;
  /** The descriptor alone, with no request, for a resend. */
  getDescriptor(
    fileId: string,
    transaction?: Database,
  ): Promise<AttachmentDescriptor>;
  /** Queues the deletion of the server's copy of a sent file. */
  deleteUpload(transaction: Transaction, upload: UploadKey): Promise<void>;
  /** With `isPrivate`, the upload belongs to this persona and is deleted with the file. */
  registerIncoming(
    transaction: Transaction,
    personaId: string,
    descriptor: AttachmentDescriptor,
    options: { autoDownload: boolean; isPrivate?: boolean },
  ): Promise<MediaFile>;
  /** Resolves at once if the file is stored. */
  downloadFile(fileId: string): Promise<void>;
  /** The running upload or download rejects with TRANSFER_CANCELLED. */
  cancelTransfer(fileId: string): void;
  /** From 0 to 1, or null with no transfer running. */
  getTransferProgress(fileId: string): number | null;
  onTransferChange(listener: () => void): Unsubscribe;

  listGifs(): Promise<Gif[]>;
  fetchGif(gifId: string): Promise<Uint8Array>;
  /** Asks for permission. Rejects with LOCATION_DENIED or LOCATION_UNAVAILABLE. */
  getPosition(): Promise<Coordinates>;

  /** Asks for permission. Rejects with RECORDING_DENIED. */
  startRecording(
    personaId: string,
    onChange: (state: RecordingState) => void,
  ): Promise<VoiceRecording>;
  /** Closes the microphone of the running recording, which can still be finished. */
  stopRecording(): Promise<void>;
  /** One sound plays at a time. Resumes the file if it is paused. */
  playSound(fileId: string, positionMs?: number): Promise<void>;
  pauseSound(): Promise<void>;
  stopSound(): Promise<void>;
  getPlayback(): PlaybackState | null;
  onPlaybackChange(listener: () => void): Unsubscribe;
}
