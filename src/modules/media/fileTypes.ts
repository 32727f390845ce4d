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
  ['audio/mpeg', { kind: 'voice', name: 'audio.mp3' }],
  ['audio/wav', { kind: 'voice', name: 'audio.wav' }],
]);

const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';
const OPEN_XML = 'application/vnd.openxmlformats-officedocument';

/**
 * A message carries no file name, and iOS picks a viewer by extension alone.
 * Web pages, playlists and installers are omitted, since opening one can contact its sender.
 */
const DOCUMENT_NAMES = new Map([
  ['application/msword', 'document.doc'],
  ['application/pdf', 'document.pdf'],
  ['application/rtf', 'document.rtf'],
  ['application/vnd.ms-excel', 'spreadsheet.xls'],
  ['application/vnd.ms-powerpoint', 'presentation.ppt'],
  [`${OPEN_DOCUMENT}.presentation`, 'presentation.odp'],
  [`${OPEN_DOCUMENT}.spreadsheet`, 'spreadsheet.ods'],
  [`${OPEN_DOCUMENT}.text`, 'document.odt'],
  [`${OPEN_XML}.presentationml.presentation`, 'presentation.pptx'],
  [`${OPEN_XML}.spreadsheetml.sheet`, 'spreadsheet.xlsx'],
  [`${OPEN_XML}.wordprocessingml.document`, 'document.docx'],
  ['application/zip', 'archive.zip'],
  ['audio/3gpp', 'audio.3gp'],
  ['audio/aac', 'audio.aac'],
  // Handsets record MMS voice notes in AMR, which not every phone's player decodes.
  ['audio/amr', 'audio.amr'],
  ['audio/ogg', 'audio.ogg'],
  ['image/bmp', 'picture.bmp'],
  ['image/tiff', 'picture.tiff'],
  ['message/rfc822', 'message.eml'],
  ['text/calendar', 'invitation.ics'],
  ['text/csv', 'spreadsheet.csv'],
  ['text/plain', 'document.txt'],
  ['text/vcard', 'contact.vcf'],
]);

/** Labels that handsets and carriers use for the types above. */
const MIME_TYPE_ALIASES = new Map([
  ['audio/mp3', 'audio/mpeg'],
  ['audio/x-m4a', 'audio/mp4'],
  ['audio/x-wav', 'audio/wav'],
  ['image/heif', 'image/heic'],
  ['image/jpg', 'image/jpeg'],
  ['image/pjpeg', 'image/jpeg'],
  ['image/x-ms-bmp', 'image/bmp'],
  ['text/rtf', 'application/rtf'],
  ['text/x-vcard', 'text/vcard'],
  ['video/3gp', 'video/3gpp'],
  ['video/3gpp2', 'video/3gpp'],
]);

const DEFAULT_NAME = 'file';
/** 60 code points fit the 255-byte limit of a file name. */
const MAX_NAME_LENGTH = 60;
const KEPT_SUFFIX_LENGTH = 12;

export const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** The kind of a file with this MIME type, and its neutral name. */
export function getFileType(mimeType: string): FileType {
  const canonicalType = MIME_TYPE_ALIASES.get(mimeType) ?? mimeType;
  return (
    FILE_TYPES.get(canonicalType) ?? {
      kind: 'document',
      name: DOCUMENT_NAMES.get(canonicalType) ?? DEFAULT_NAME,
    }
  );
}

/** Makes a name from another party safe to use as one path segment. */
export function toPathSegment(name: string): string {
  const characters = [
    ...name.replace(/[\p{C}/\\:*?"<>|%#]/gu, '_').replace(/^[.\s]+/, ''),
  ];
  characters.splice(
    MAX_NAME_LENGTH - KEPT_SUFFIX_LENGTH,
    Math.max(0, characters.length - MAX_NAME_LENGTH),
  );
  return characters.join('') || DEFAULT_NAME;
}
