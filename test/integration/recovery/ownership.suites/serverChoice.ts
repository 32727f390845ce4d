import { once } from 'node:events';
import { createServer } from 'node:http';
import { fixture, key } from './fixture';

describe('another server', () => {
  const onWebsiteConnection = jest.fn();
  const website = createServer((_request, response) =>
    response.setHeader('connection', 'close').end('<html>'),
  );
  const getWebsiteUrl = () => `http://127.0.0.1:${website.address().port}`;

  beforeAll(() =>
    once(
      website.on('connection', onWebsiteConnection).listen(0, '127.0.0.1'),
      'listening',
    ),
  );
  beforeEach(() => onWebsiteConnection.mockClear());
  afterAll(() => once(website.close(), 'close'));

  test('is refused unless a Selvary server answers', async () => {
    const { client } = await fixture.createPhone();
    await expect(client.chooseServer(getWebsiteUrl())).rejects.toMatchObject({
      code: 'SERVER_NOT_FOUND',
    });
    expect(client.config.serverUrl).toBe(fixture.server.url);
  });

  test.each([
    ['Start', client => client.createAccount()],
    ['Restore', client => client.restoreAccount(key)],
  ])(
    'is used by %s and after a restart, with no contact to the default',
    async (_label, openAccount) => {
      const phone = await fixture.createPhone(getWebsiteUrl());
      await phone.client.chooseServer(fixture.server.url);
      await openAccount(phone.client);

      await phone.restart();

      await phone.waitUntilConnected();
      expect(onWebsiteConnection).not.toHaveBeenCalled();
    },
  );
});
