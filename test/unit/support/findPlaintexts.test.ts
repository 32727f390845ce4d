import { findPlaintexts } from '../../support/findPlaintexts';

const TEXT = 'Garage clearance';

test.each([
  ['utf8', ''],
  ['hex', ''],
  ['base64', ''],
  ['base64', 'a'],
  ['base64', 'ab'],
] as const)(
  'finds text encoded as %s after the prefix "%s"',
  (encoding, prefix) => {
    const data = Buffer.from(`${prefix}${TEXT} and more`).toString(encoding);

    expect(findPlaintexts(data, [TEXT, 'Marketplace buying'])).toEqual([TEXT]);
  },
);
