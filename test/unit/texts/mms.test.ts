import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { getErrorCode } from '../../../common/errors';
import { MAX_MMS_FILE_BYTES, planText } from '../../../common/texting';
import { fitToMms } from '../../../server/src/modules/texts/files/images';
import {
  buildMm4Message,
  parseMm4Address,
  parseMm4Message,
} from '../../../server/src/services/mm4/messages';

const MESSAGE = {
  type: 'MM4_forward.REQ',
  transactionId: 'transaction-1',
  messageId: 'message-1',
  responseAddress: 'system-user@mms.carrier.test',
  from: '+13035550142',
  to: ['+12025550143', '+12025550144'],
  text: 'Vélo 🚲\nsecond line',
  files: [{ contentType: 'image/gif', bytes: Buffer.from('GIF89a\x00\x01') }],
};

describe('MM4', () => {
  test('reads what it writes', async () => {
    expect(await parseMm4Message(await buildMm4Message(MESSAGE))).toMatchObject(
      MESSAGE,
    );
  });

  test('reads a handset’s layout: SMIL, a picture and text named as a file', async () => {
    const raw = [
      'X-Mms-Message-Type: mm4_forward.req',
      'X-Mms-Transaction-ID: "t1"',
      'From: 3035550142/TYPE=PLMN',
      'To: +12025550143/TYPE=PLMN,',
      ' +12025550144/TYPE=PLMN',
      'Cc: +12025550145/TYPE=PLMN',
      'Content-Type: multipart/related; boundary=b; type="application/smil"',
      '',
      '--b\r\nContent-Type: application/smil\r\n\r\n<smil/>',
      '--b\r\nContent-Type: image/gif\r\n\r\nGIF89a',
      '--b\r\nContent-Type: text/plain; charset=iso-8859-1',
      'Content-Disposition: attachment; filename=text_0.txt\r\n\r\ncafé',
      '--b--',
    ].join('\r\n');

    expect(await parseMm4Message(Buffer.from(raw, 'latin1'))).toMatchObject({
      type: 'MM4_forward.REQ',
      from: '3035550142',
      to: ['+12025550143', '+12025550144', '+12025550145'],
      text: 'café',
      files: [{ contentType: 'image/gif' }],
    });
  });

  test.each([
    '+13035550142/TYPE=PLMN',
    '<+13035550142/type=plmn@mms.carrier.test>',
    'Buyer <"+13035550142/TYPE=PLMN"@mms.carrier.test>',
    '+13035550142@mms.carrier.test',
  ])('reads the address %s', address => {
    expect(parseMm4Address(address)).toBe('+13035550142');
  });

  test('writes no header from a line break in an echoed id', async () => {
    const raw = await buildMm4Message({
      ...MESSAGE,
      messageId: 'x\r\nCc: +12025550199',
    });

    expect((await parseMm4Message(raw)).to).toEqual(MESSAGE.to);
  });

  test('reads or clearly refuses a corrupted message', async () => {
    const raw = await buildMm4Message(MESSAGE);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(raw.length),
        fc.nat(raw.length),
        fc.uint8Array(),
        async (start, length, noise) => {
          const corrupted = Buffer.concat([
            raw.subarray(0, start),
            noise,
            raw.subarray(start + length),
          ]);

          const result = await parseMm4Message(corrupted).then(
            () => 'parsed',
            getErrorCode,
          );

          expect(['parsed', 'INVALID_REQUEST']).toContain(result);
        },
      ),
      { seed: 4, numRuns: 150 },
    );
  });
});

describe('pictures', () => {
  test('a large rotated photo is shrunk to fit, upright and without tags', async () => {
    const bytes = await sharp(randomBytes(1600 * 1200 * 3), {
      raw: { width: 1600, height: 1200, channels: 3 },
    })
      .withMetadata({ orientation: 6 })
      .jpeg({ quality: 95 })
      .toBuffer();

    const shrunk = await fitToMms({ contentType: 'image/jpeg', bytes });

    const { width, height, exif } = await sharp(shrunk.bytes).metadata();
    expect(shrunk.bytes.length).toBeLessThanOrEqual(MAX_MMS_FILE_BYTES);
    expect({ ratio: width / height, exif }).toEqual({
      ratio: 0.75,
      exif: undefined,
    });
  });

  test('SVG labelled as a JPEG is not rendered', async () => {
    const bytes = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    );

    await expect(
      fitToMms({ contentType: 'image/jpeg', bytes }),
    ).rejects.toMatchObject({ code: 'TEXT_ATTACHMENT_UNUSABLE' });
  });
});

const PHOTO = { mimeType: 'image/jpeg', sizeBytes: 5e6 };
const VIDEO = { mimeType: 'video/mp4', sizeBytes: 5e6 };

test.each([
  ['a text', true, 1, null, 'sms', false, false],
  ['a large photo', true, 1, PHOTO, 'mms', false, false],
  ['a photo without MMS', false, 1, PHOTO, 'sms', true, false],
  ['a large video to a group', true, 3, VIDEO, 'mms', true, false],
  ['a group without MMS', false, 3, null, 'sms', false, true],
  ['a photo to nine people', true, 9, PHOTO, 'mms', false, true],
])(
  'plans %s',
  (_name, hasMms, recipientCount, file, protocol, usesLink, isSeparate) => {
    expect(planText(hasMms, recipientCount, file)).toEqual({
      protocol,
      usesLink,
      isSeparate,
    });
  },
);
