import type { MediaFile } from './types';

type FileType = Pick<MediaFile, 'kind' | 'name'>;

const FILE_TYPES = new Map<string, FileType>([
  ['image/jpeg', { kind: 'photo', name: 'photo.jpg' }],
  ['image/png', { kind: 'photo', name: 'photo.png' }],
  ['image/heic', { kind: 'photo', name: 'photo.heic' }],
  ['image/avif', { kind: 'photo', name: 'photo.avif' }],
  ['image/webp', { kind: 'photo', name: 'photo.webp' }],
  ['image/gif', { kind: 'gif', name: 'animation.gif' }],
  ['video/mp4', { kind: 'video', name: 'video.mp4' }],
  ['video/quicktime', { kind: 'video', name: 'video.mov' }],
  ['video/3gpp', { kind: 'video', name: 'video.3gp' }],
  ['audio/mp4', { kind: 'voice', name: 'audio.m4a' }],
  ['audio/x-m4a', { kind: 'voice', name: 'audio.m4a' }],
  ['audio/mpeg', { kind: 'voice', name: 'audio.mp3' }],
  ['audio/wav', { kind: 'voice', name: 'audio.wav' }],
  // A message carries no file name, and iOS picks a viewer by extension alone.
  ['application/pdf', { kind: 'document', name: 'document.pdf' }],
  ['text/vcard', { kind: 'document', name: 'contact.vcf' }],
  ['text/x-vcard', { kind: 'document', name: 'contact.vcf' }],
  ['text/calendar', { kind: 'document', name: 'invitation.ics' }],
  ['message/rfc822', { kind: 'document', name: 'message.eml' }],
  // Handsets record MMS voice notes in AMR, which not every phone's player decodes.
  ['audio/amr', { kind: 'document', name: 'audio.amr' }],
]);

const DOCUMENT_TYPE: FileType = { kind: 'document', name: 'file' };
/** 60 code points fit the 255-byte limit of a file name. */
const MAX_NAME_LENGTH = 60;
const KEPT_SUFFIX_LENGTH = 12;

export const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** The kind of a file with this MIME type, and its neutral name. */
export const getFileType = (mimeType: string): FileType =>
  FILE_TYPES.get(mimeType) ?? DOCUMENT_TYPE;

/** Makes a name from another party safe to use as one path segment. */
export function toPathSegment(name: string): string {
  const characters = [
    ...name.replace(/[\p{C}/\\:*?"<>|%#]/gu, '_').replace(/^[.\s]+/, ''),
  ];
  characters.splice(
    MAX_NAME_LENGTH - KEPT_SUFFIX_LENGTH,
    Math.max(0, characters.length - MAX_NAME_LENGTH),
  );
  return characters.join('') || DOCUMENT_TYPE.name;
}
