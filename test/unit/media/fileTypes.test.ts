import { getFileType } from '../../../src/modules/media/fileTypes';

test.each([
  ['image/jpg', 'photo'],
  ['video/3gpp', 'video'],
  ['audio/mp3', 'voice'],
])('a file that a handset labels %s is a %s', (mimeType, kind) => {
  expect(getFileType(mimeType).kind).toBe(kind);
});

test.each([
  ['audio/amr', 'audio.amr'],
  ['text/x-vcard', 'contact.vcf'],
  [
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'document.docx',
  ],
])('a document of type %s is named %s', (mimeType, name) => {
  expect(getFileType(mimeType)).toEqual({ kind: 'document', name });
});

test.each(['text/html', 'image/svg+xml', 'application/vnd.apple.mpegurl'])(
  '%s, which can load URLs, gets no extension',
  mimeType => {
    expect(getFileType(mimeType).name).toBe('file');
  },
);
