import { startTestBackend } from '../testBackend';
import { createApiMailbox } from './apiMailbox';
import { openSmtpSession } from './smtpSession';

/** One server and stand-in mail network for the calling test file. */
export function setUpMailBackend(settings = {}) {
  let backend;
  const sessions = [];
  beforeAll(async () => {
    backend = await startTestBackend({
      serviceNames: ['mail', 'push'],
      settings,
    });
  });
  afterEach(() => sessions.splice(0).forEach(({ socket }) => socket.destroy()));
  afterAll(() => backend?.close());

  /** Resolves to the server's final SMTP reply, also when it is a refusal. */
  const deliverMail = async mail =>
    (await backend.outside.mail.sendMail(mail).catch(error => error)).response;

  return {
    getBackend: () => backend,
    createMailbox: options =>
      createApiMailbox(
        { url: backend.serverUrl, clock: backend.clock },
        options,
      ),
    deliverMail,
    deliverRaw: (to, raw) =>
      deliverMail({ envelope: { from: 'buyer@outside.test', to }, raw }),
    async openSession() {
      sessions.push(await openSmtpSession(backend.outside.mail.smtpPort));
      return sessions.at(-1);
    },
  };
}
