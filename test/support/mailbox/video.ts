export const VIDEO_LOCATION = '+48.8584+002.2945/';

function buildBox(type: string, ...contents: (Buffer | string)[]): Buffer {
  const box = Buffer.concat(['size', type, ...contents].map(content => Buffer.from(content)));
  box.writeUInt32BE(box.length);
  return box;
}

export const buildLocatedVideo = (): Buffer =>
  Buffer.concat([
    buildBox('ftyp', 'mp42\0\0\0\0mp42isom'),
    buildBox('moov', buildBox('mvhd', Buffer.alloc(100)), buildBox('trak', buildBox('mdia', buildBox('hdlr', Buffer.alloc(8), 'vide', Buffer.alloc(13)))), buildBox('udta', buildBox('loci', VIDEO_LOCATION))),
    buildBox('mdat', 'frames'),
  ]);
