import type { FastifyInstance } from 'fastify';
import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import type {
  NodemailerError,
  SendMailOptions,
  SMTPSentMessageInfo,
} from 'nodemailer';
import { z } from 'zod';
import { mailAddressSchema } from '../../../common/wire/mailContent';
import { LOOPBACK_HOST } from '../../rig/ports';
import type { OutsideContext, OutsideService } from '../types';
import { createStandInDns } from './dns';
import type { StandInDns } from './dns';
import { loadMailKeys } from './keys';
import { buildNewsletter, startWebsite } from './newsletter';
import { startStandInRelay } from './relay';
import type { StandInRelay } from './relay';
import { NEWSLETTER_DOMAIN, OUTSIDE_ADDRESS } from './types';
import type { MailActivity, MailFields, RelayedMail } from './types';

const newMailSchema = z.object({
  from: mailAddressSchema.default(OUTSIDE_ADDRESS),
  fromName: z.string().optional(),
  to: mailAddressSchema,
  subject: z.string().default(''),
  text: z.string().default(''),
});

export interface MailNetwork extends OutsideService {
  smtpPort: number;
  /** What the relay got from the server, oldest first. */
  relayedMails: RelayedMail[];
  relayRefusals: StandInRelay['refusals'];
  dnsRecords: StandInDns['records'];
  /** What the server asked of the web, as `METHOD /path?query`. */
  webRequests: string[];
  /** Delivers to the server over SMTP with STARTTLS. A refusal rejects with `responseCode` and `response`. */
  sendMail(mail: SendMailOptions): Promise<SMTPSentMessageInfo>;
}

async function describeRelayedMail(mail: RelayedMail): Promise<MailActivity> {
  const { subject = '', text = '', attachments } = await simpleParser(mail.raw);
  return {
    kind: 'received',
    from: mail.from,
    to: mail.to.join(', '),
    subject,
    text: text.trim(),
    attachmentNames: attachments.map(({ filename }) => filename ?? 'Unnamed'),
  };
}

export async function startMailNetwork(
  context: OutsideContext,
): Promise<MailNetwork> {
  const smtpPort = await context.allocatePort();
  const keys = await loadMailKeys(context);
  const dns = createStandInDns(context.mailDomain, keys.dkimRecord);
  const relayedMails: RelayedMail[] = [];
  const activities: MailActivity[] = [];
  const relay = await startStandInRelay(async mail => {
    activities.push(await describeRelayedMail(mail));
    relayedMails.push(mail);
  });
  const website = await startWebsite(address =>
    activities.push({
      kind: 'unsubscribed',
      from: address,
      to: NEWSLETTER_DOMAIN,
      subject: 'One-click unsubscribe',
      text: '',
    }),
  );
  const transport = createTransport(
    {
      host: LOOPBACK_HOST,
      port: smtpPort,
      name: 'outside.test',
      // The rig's certificate is self-signed.
      tls: { rejectUnauthorized: false },
    },
    { from: OUTSIDE_ADDRESS },
  );

  async function sendAndRecord(
    mail: SendMailOptions & MailFields,
  ): Promise<MailActivity> {
    const { from, to, subject, text } = mail;
    const activity: MailActivity = { kind: 'sent', from, to, subject, text };
    await transport.sendMail(mail).catch((error: NodemailerError) => {
      activity.kind = 'bounced';
      activity.text = error.response ?? error.message;
    });
    activities.push(activity);
    return activity;
  }

  function registerRoutes(app: FastifyInstance): void {
    app.get('/mail', () => relayedMails);
    app.get('/mail/activity', () => activities);
    app.post('/mail', ({ body }) => {
      const { fromName, ...mail } = newMailSchema.parse(body);
      const from = fromName ? `${fromName} <${mail.from}>` : mail.from;
      return sendAndRecord({ ...mail, from });
    });
    app.post('/mail/newsletter', ({ body }) =>
      sendAndRecord(buildNewsletter(newMailSchema.parse(body).to)),
    );
  }

  return {
    settings: {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(smtpPort),
      SMTP_TLS_CERT_FILE: keys.tlsFile,
      SMTP_TLS_KEY_FILE: keys.tlsFile,
      MAIL_RELAY_URL: relay.url,
      DKIM_KEY_FILE: keys.dkimKeyFile,
      POSTMASTER_ADDRESS: 'operator@outside.test',
    },
    gateways: {
      internet: {
        resolveDns: dns.resolveDns,
        openConnection: website.openConnection,
      },
    },
    info: { smtpPort },
    smtpPort,
    relayedMails,
    relayRefusals: relay.refusals,
    dnsRecords: dns.records,
    webRequests: website.requests,
    sendMail: mail => transport.sendMail(mail),
    registerRoutes,
    async close(): Promise<void> {
      await Promise.all([relay.close(), website.close()]);
    },
  };
}
