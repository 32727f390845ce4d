import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { makeResponse, parse, stringify } from 'sip';
import { waitUntil } from '../waitUntil';

export const buildSdp = (formats = '0', ...attributes: string[]) =>
  [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    'c=IN IP4 127.0.0.1',
    't=0 0',
    `m=audio 4000 RTP/AVP ${formats}`,
    ...attributes,
    '',
  ].join('\r\n');

/** A SIP peer with no behaviour of its own: the test scripts every message. */
export async function openRawSipPeer(targetPort: number) {
  const inbox = [];
  const socket = createSocket('udp4', datagram =>
    inbox.push(parse(datagram.toString('latin1'))),
  );
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { port } = socket.address();
  const contact = [{ uri: `sip:carrier@127.0.0.1:${port}` }];
  const sendText = (text: string) =>
    socket.send(Buffer.from(text, 'latin1'), targetPort, '127.0.0.1');
  let branchNumber = 0;

  function buildRequest(
    method: string,
    { seq = 1, content = '', ...headers } = {},
  ) {
    branchNumber += 1;
    return stringify({
      method,
      uri: 'sip:+12025550100@127.0.0.1',
      content,
      headers: {
        via: [
          {
            protocol: 'UDP',
            host: '127.0.0.1',
            port,
            params: { branch: `z9hG4bK${branchNumber}` },
          },
        ],
        from: { uri: 'tel:+1-305-555-0143', params: { tag: 'carrier' } },
        to: { uri: 'sip:+12025550100@127.0.0.1' },
        'call-id': 'call',
        cseq: { seq, method },
        contact,
        ...headers,
      },
    });
  }

  return {
    port,
    inbox,
    sendText,
    buildRequest,
    sendRequest: (method: string, fields = {}) =>
      sendText(buildRequest(method, fields)),
    respond(request, status: number, { content = '', ...headers } = {}) {
      const to = { ...request.headers.to, params: { tag: 'carrier' } };
      sendText(
        stringify(
          makeResponse(request, status, 'Reason', {
            content,
            headers: { to, contact, ...headers },
          }),
        ),
      );
    },
    /** Takes the first message with this method or status, and this CSeq number if given. */
    receive: (kind: string | number, seq?: number) =>
      waitUntil(() => {
        const index = inbox.findIndex(
          message =>
            (message?.method ?? message?.status) === kind &&
            (!seq || message.headers.cseq?.seq === seq),
        );
        return index >= 0 && inbox.splice(index, 1)[0];
      }),
    close: () => socket.close(),
  };
}
