import { OUTSIDE_NUMBER } from '../../../support/calls/callFixture';
import { waitUntil } from '../../../support/waitUntil';
import {
  deployment,
  listRelayedMails,
  MAIL_FIELDS,
  OUTSIDE_MOBILE,
  startCallPhone,
  startCorrespondent,
  startMailPersona,
} from './fixture';

describe('the built server', () => {
  test('relays a message', async () => {
    const [seller, buyer] = [
      await startCorrespondent(),
      await startCorrespondent(),
    ];

    await seller.sendText(buyer, 'Still for sale');

    await buyer.waitForMessage({ text: 'Still for sale' });
  });

  test('sends a text', async () => {
    const seller = await startCorrespondent();

    await seller.sendText(OUTSIDE_MOBILE, 'Still for sale');

    await waitUntil(() =>
      expect(deployment.outside.texts.submittedTexts).toMatchObject([
        { from: seller.e164, text: 'Still for sale' },
      ]),
    );
  });

  test('sends a mail', async () => {
    const seller = await startMailPersona();

    await seller.sendMail(MAIL_FIELDS);

    await waitUntil(() =>
      expect(listRelayedMails(seller)[0].raw).toContain('Subject: Bike'),
    );
  });

  test('refuses an outside call from a number without voice', async () => {
    const phone = await startCallPhone();
    await deployment.importRows('import-numbers', [
      'number,voice,sms',
      `${phone.e164},no,yes`,
    ]);

    await expect(phone.callNumber(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 'NUMBER_CANNOT_CALL',
    });
  });

  test('describes its routes in OpenAPI', async () => {
    const { paths } = await (
      await fetch(`${deployment.url}/openapi.json`)
    ).json();

    expect(paths['/v1/server-info'].get.security).toEqual([]);
    expect(paths['/v1/personas'].get).toMatchObject({
      security: [{ 'x-selvary-signature': [] }],
      responses: { 200: { content: { 'application/json': {} } } },
    });
  });
});

describe('metrics', () => {
  test('count by route pattern and hold no number, id or unmatched path', async () => {
    const seller = await startCorrespondent();
    await fetch(`${deployment.url}/${seller.e164}`);

    const text = await (await fetch(`${deployment.metricsUrl}/metrics`)).text();

    expect(text).toMatch(/^selvary_sockets [1-9]/m);
    expect(text).toContain('route="/v1/personas/:personaId');
    expect(text).not.toContain(seller.e164.slice(1));
    expect(text).not.toContain(seller.persona.id);
  });

  test('are not served on the public port', async () => {
    expect((await fetch(`${deployment.url}/metrics`)).status).toBe(404);
  });
});
