import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { WEBSITE_ADDRESS } from '../../../dev/outside/mail/dns';
import { createPublicFetcher } from '../../../server/src/services/publicFetch';

const MAX_BYTES = 100;

const mockSite = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://public.test');
  if (pathname === '/redirect') {
    response.writeHead(302, { location: searchParams.get('to') ?? pathname });
  }
  response.end(
    pathname === '/large' ? 'a'.repeat(MAX_BYTES + 1) : request.headers.host,
  );
});

let addressesByName;
let connectionTargets;

// Whatever the target, the handed-in connection goes to `mockSite` on loopback.
const fetcher = createPublicFetcher({
  resolveDns: async name => addressesByName[name] ?? [],
  openConnection(target) {
    connectionTargets.push(target);
    return connect(mockSite.address().port, '127.0.0.1');
  },
});
const downloadUrl = url => fetcher.download(url, MAX_BYTES);

beforeAll(() => once(mockSite.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(mockSite.close(), 'close'));
beforeEach(() => {
  connectionTargets = [];
  addressesByName = {
    'public.test': [WEBSITE_ADDRESS],
    'second.test': [WEBSITE_ADDRESS],
    'private.test': ['127.0.0.1'],
  };
});

test('the connection goes to the address that was checked', async () => {
  expect(String(await downloadUrl('https://public.test/a'))).toBe(
    'public.test',
  );
  expect(connectionTargets).toEqual([
    {
      address: WEBSITE_ADDRESS,
      hostname: 'public.test',
      port: 443,
      isSecure: true,
    },
  ]);
});

test.each([
  '0.0.0.0',
  '10.9.8.7',
  '100.64.9.8',
  '127.9.8.7',
  '169.254.9.8',
  '172.16.9.8',
  '192.168.9.8',
  '224.9.8.7',
  '::1',
  '::7f00:1',
  '::ffff:127.0.0.1',
  '64:ff9b::7f00:1',
  '2002:7f00:1::',
  'fd09::8',
  'fe80::98',
])(
  'a name with the answer %s is refused without a connection',
  async address => {
    addressesByName['public.test'].push(address);
    await expect(downloadUrl('http://public.test/')).rejects.toThrow(
      'public address',
    );
    expect(connectionTargets).toEqual([]);
  },
);

test.each([
  'http://127.0.0.1/',
  'http://0x7f.1/',
  'http://[::1]/',
  'http://unknown.test/',
  'http://public.test:25/',
  'http://user:secret@public.test/',
  'ftp://public.test/',
])('%s is refused without a connection', async url => {
  await expect(downloadUrl(url)).rejects.toThrow(/^url /);
  expect(connectionTargets).toEqual([]);
});

test('a redirect to a public host is followed', async () => {
  expect(
    String(await downloadUrl('http://public.test/redirect?to=//second.test/')),
  ).toBe('second.test');
});

test('a redirect to a private host is refused', async () => {
  await expect(
    downloadUrl('http://public.test/redirect?to=//private.test/'),
  ).rejects.toThrow('public address');
  expect(connectionTargets).toHaveLength(1);
});

test('a redirect loop ends', async () => {
  await expect(downloadUrl('http://public.test/redirect')).rejects.toThrow(
    'redirects',
  );
});

test('a response over maxBytes is refused', async () => {
  await expect(downloadUrl('http://public.test/large')).rejects.toThrow(
    'maxBytes',
  );
});

test('a form post follows no redirect', async () => {
  await expect(
    fetcher.postForm(
      'https://public.test/redirect?to=/a',
      new URLSearchParams(),
    ),
  ).rejects.toThrow('302');
});
