import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pickFile, transferFile } from '../../support/attachments';
import { containsSecret, SECRET_LOCATION } from '../../support/mediaFixtures';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { describeWithTestData } from '../../support/testData';

const STRUCTURAL_GROUP =
  /^(File|JFIF|Adobe|PNG|QuickTime|Meta|Track\d+|ICC[-_]\w+|Composite)$/;
const IDENTIFYING_TAG =
  /GPS|Location|Date|Make|Model|Serial|Software|Encoder|Compressor(Name|Version)|Vendor|Manufacturer|Creator|Comment|Title|Description|Copyright|Thumbnail|Artist|Warning|Error/;
const EMPTY_VALUE = /^[0: ]*$/;

const fixture = setUpMessagingFixture();
const directory = mkdtempSync(join(tmpdir(), 'selvary-media-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runTool(commandLine, input = undefined) {
  if (input) {
    writeFileSync(join(directory, 'input'), input);
  }
  const [command, ...toolArguments] = commandLine.split(' ');
  return execFileSync(command, toolArguments, {
    cwd: directory,
    encoding: 'utf8',
  });
}

/** Every tag that ExifTool reads, other than structure, colour and orientation. */
function listIdentifyingTags(bytes) {
  const [tags] = JSON.parse(
    runTool(
      'exiftool -json -n -a -G1 -ee3 --System:all --ExifToolVersion --IFD0:Orientation input',
      bytes,
    ),
  );
  delete tags.SourceFile;
  return Object.entries(tags).filter(([qualifiedName, value]) => {
    const [group, name] = qualifiedName.split(':');
    return (
      !STRUCTURAL_GROUP.test(group) ||
      (IDENTIFYING_TAG.test(name) && !EMPTY_VALUE.test(value))
    );
  });
}

/** Hashes of what a viewer or player would show, upright. */
const hashDecodedContent = (bytes, mimeType) =>
  runTool(
    mimeType.startsWith('image/')
      ? 'convert input -auto-orient -format %wx%h:%# info:'
      : 'ffmpeg -v error -xerror -i input -sn -f framemd5 -',
    bytes,
  );

async function deliverFile(bytes, name) {
  const [sender, recipient] = await fixture.startPair();
  const { id } = await pickFile(sender, { bytes, name });
  return transferFile(sender, recipient, id);
}

function expectCleanCopy(original, { bytes, mimeType, name }) {
  expect(name).toMatch(/^(photo|video|audio)\.\w+$/);
  expect(listIdentifyingTags(bytes)).toEqual([]);
  expect(hashDecodedContent(bytes, mimeType)).toBe(
    hashDecodedContent(original, mimeType),
  );
}

test.each([
  ['VID_home.mp4', '-c:v libx264'],
  ['faststart.mp4', '-c:v libx264 -movflags +faststart+use_metadata_tags'],
  ['fragmented.mp4', '-c:v libx264 -g 4 -movflags frag_keyframe+empty_moov'],
  ['timecode.mov', '-c:v libx264 -timecode 13:45:00:00'],
  ['hevc.mov', '-c:v libx265 -x265-params log-level=none -tag:v hvc1'],
  ['memo.m4a', '-vn -sn'],
])(
  'ffmpeg’s %s arrives clean and decodes to the same frames',
  async (name, options) => {
    writeFileSync(
      join(directory, 'track.srt'),
      `1\n00:00:00,000 --> 00:00:01,000\n${SECRET_LOCATION}\n`,
    );
    runTool(
      [
        'ffmpeg -v error -f lavfi -i testsrc=duration=1:size=96x64:rate=25',
        '-f lavfi -i sine=duration=1 -i track.srt -c:s mov_text -pix_fmt yuv420p',
        `-metadata location=${SECRET_LOCATION} -metadata title=${SECRET_LOCATION}`,
        `-metadata creation_time=2024-05-06T07:08:09Z ${options} ${name}`,
      ].join(' '),
    );
    const original = readFileSync(join(directory, name));

    const received = await deliverFile(original, name);

    expect(listIdentifyingTags(original)).not.toEqual([]);
    expect(
      containsSecret(received.bytes) || received.bytes.includes('x264'),
    ).toBe(false);
    expectCleanCopy(original, received);
  },
);

describeWithTestData('public photos and video', readDataFile => {
  test.each(JSON.parse(readDataFile('photos/expected.json').toString()))(
    '$file arrives upright and clean',
    async expected => {
      const original = readDataFile(`photos/${expected.file}`);

      const received = await deliverFile(original, expected.file);

      expect(received).toMatchObject({
        mimeType: expected.mimeType,
        width: expected.displayWidth ?? expected.width,
        height: expected.displayHeight ?? expected.height,
      });
      expectCleanCopy(original, received);
    },
  );
});
