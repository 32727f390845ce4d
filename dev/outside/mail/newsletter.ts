import { connect } from 'node:net';
import { fastify } from 'fastify';
import type { SendMailOptions } from 'nodemailer';
import type { Internet } from '../../../server/src/services/internet';
import { LOOPBACK_HOST } from '../../rig/ports';
import type { Closable } from '../../rig/resources';
import { NEWSLETTER_DOMAIN } from './types';
import type { MailFields } from './types';

const ORIGIN = `https://${NEWSLETTER_DOMAIN}`;

const IMAGES: Record<string, string> = {
  'banner.png': `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="520">
    <rect width="1200" height="520" fill="#fde9c8"/>
    <circle cx="960" cy="150" r="80" fill="#f59e4b"/>
    <path d="M0 400 Q300 220 620 380 T1200 330 V520 H0Z" fill="#8fc1a9"/>
    <rect y="450" width="1200" height="70" fill="#1f5c4a"/>
    <g fill="none" stroke="#14332b" stroke-width="14" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="450" cy="355" r="88"/><circle cx="750" cy="355" r="88"/>
      <path d="M450 355 L545 225 H705 L585 355 Z M585 355 L532 185 M505 185 H565 M750 355 L688 175 H735"/>
    </g>
  </svg>`,
  'open.png': '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
};

/** Bulk mail with a remote image, a tracking pixel and one-click unsubscribe. */
export function buildNewsletter(to: string): SendMailOptions & MailFields {
  const query = new URLSearchParams({ address: to });
  const text =
    'Lights, locks and panniers are 20% off until Sunday, and every service comes with a free brake check.';
  return {
    from: `The Cycle Shop <offers@${NEWSLETTER_DOMAIN}>`,
    to,
    subject: 'Weekend sale: 20% off accessories',
    text,
    html: `<table width="600" align="center" cellpadding="0" cellspacing="0" style="font-family:Georgia,serif;color:#14332b;background:#fffaf0">
      <tr><td><img src="${ORIGIN}/banner.png" width="600" alt="A bicycle among hills"></td></tr>
      <tr><td style="padding:24px">
        <h1 style="margin:0 0 12px">Ready for the road</h1>
        <p style="font-size:17px;line-height:1.5">${text}</p>
        <p><a href="${ORIGIN}/sale" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#1f5c4a;color:#ffffff;text-decoration:none">See the sale</a></p>
      </td></tr>
    </table><img src="${ORIGIN}/open.png?${query}" width="1" height="1" alt="">`,
    headers: {
      'List-Unsubscribe': `<${ORIGIN}/unsubscribe?${query}>, <mailto:leave@${NEWSLETTER_DOMAIN}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

export interface Website extends Closable, Pick<Internet, 'openConnection'> {
  /** Each request so far, as `METHOD /path?query`. */
  requests: string[];
}

/** The newsletter's site. `openConnection` reaches it on loopback, whatever the target. */
export async function startWebsite(
  onUnsubscribe: (address: string) => void,
): Promise<Website> {
  const requests: string[] = [];
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async ({ method, url }) => {
    requests.push(`${method} ${url}`);
  });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  for (const [name, svg] of Object.entries(IMAGES)) {
    app.get(`/${name}`, async () => {
      const { default: sharp } = await import('sharp');
      return sharp(Buffer.from(svg)).png().toBuffer();
    });
  }
  app.post<{ Querystring: { address: string } }>(
    '/unsubscribe',
    async ({ body, query }, reply) => {
      if (body !== 'List-Unsubscribe=One-Click') {
        return reply.code(400).send();
      }
      onUnsubscribe(query.address);
      return {};
    },
  );
  const { port } = new URL(await app.listen({ host: LOOPBACK_HOST, port: 0 }));
  return {
    requests,
    openConnection: () => connect(Number(port), LOOPBACK_HOST),
    close: () => app.close(),
  };
}
