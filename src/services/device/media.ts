export interface FileSystem {
  /** Holds ciphertext only. */
  storeDirectory: string;
  /** The one private directory for decrypted copies. */
  plaintextDirectory: string;
  /** Null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its directory if they do not exist. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Empty if the directory does not exist. */
  listNames(directory: string): Promise<string[]>;
  /** Deletes a file or a whole directory, and succeeds if it is absent. */
  delete(path: string): Promise<void>;
  /** A URI for views and players, valid until the file is deleted. */
  getUri(path: string): Promise<string>;
  /** Deletes the copies that pickers left outside `plaintextDirectory` before a crash. */
  deletePickerLeftovers(): Promise<void>;
}

export interface PickedFile {
  path: string;
  name?: string;
  mimeType?: string;
}

export type MediaSource = 'cameraPhoto' | 'cameraVideo' | 'library';

/** Each result is a private copy that the caller deletes. A cancelled picker gives none. */
export interface Pickers {
  pickMedia(source: MediaSource, maxCount: number): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
}

export interface Thumbnailer {
  /** An upright JPEG of a picture or of a video's first frame, at most `maxSide` pixels a side. */
  createThumbnail(
    path: string,
    kind: 'photo' | 'video',
    maxSide: number,
  ): Promise<Uint8Array>;
}

export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Hands a decrypted file to the system. */
export interface FileExporter {
  open(file: ExportedFile): Promise<void>;
  share(file: ExportedFile): Promise<void>;
  /** Resolves to false if the user cancels. */
  save(file: ExportedFile): Promise<boolean>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  getPosition(): Promise<Coordinates>;
}

export interface SoundRecorder {
  /** Records MPEG-4 audio to `path`. `level` is the loudness, from 0 to 1. */
  start(
    path: string,
    onProgress: (durationMs: number, level: number) => void,
  ): Promise<void>;
  /** Resolves once the file is complete. */
  stop(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface SoundPlayer {
  start(uri: string, listener: PlaybackListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}

export interface MediaDevice {
  fileExporter: FileExporter;
  files: FileSystem;
  geolocation: Geolocation;
  pickers: Pickers;
  soundPlayer: SoundPlayer;
  soundRecorder: SoundRecorder;
  thumbnailer: Thumbnailer;
}
