import { connect } from 'node:net';
import { createInterface } from 'node:readline';

/** A raw SMTP client on loopback, for what a well-behaved one would never send. */
export async function openSmtpSession(port) {
  const socket = connect(port, '127.0.0.1');
  const lines = createInterface({ input: socket })[Symbol.asyncIterator]();

  async function readReply() {
    const replyLines = [];
    do {
      replyLines.push((await lines.next()).value);
    } while (replyLines.at(-1)?.[3] === '-');
    return replyLines.join('\n');
  }

  function sendCommand(command) {
    socket.write(`${command}\r\n`);
    return readReply();
  }

  const isAccepted = (await readReply()).startsWith('220');
  const capabilities = isAccepted ? await sendCommand('EHLO outside.test') : '';
  return {
    socket,
    capabilities,
    readReply,
    sendCommand,
    async startData(recipient) {
      await sendCommand('MAIL FROM:<buyer@outside.test>');
      await sendCommand(`RCPT TO:<${recipient}>`);
      await sendCommand('DATA');
    },
  };
}
