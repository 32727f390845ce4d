export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A piece of output: literal bytes, a range of the source, or a run of zeros. */
export type Segment = Uint8Array | ByteRange | { zeroCount: number };

export interface Dimensions {
  width: number;
  height: number;
}

export interface StrippedMedia {
  mimeType: string;
  segments: Segment[];
  /** As displayed, after rotation. */
  dimensions: Dimensions | null;
  durationMs?: number;
}
