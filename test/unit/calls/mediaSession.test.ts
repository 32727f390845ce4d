import { createMediaSession } from '../../../src/services/webrtc/createMediaSession';

const CONFIGURATION = { iceServers: [], iceTransportPolicy: 'relay' };

/** As the WebRTC standard specifies for a connection that closes during an operation. */
const createPendingPromise = () => new Promise(() => undefined);

/** A session that has made an offer, and whose later operations stay pending. */
async function createStalledSession() {
  const createConnection = (_configuration, { onCandidate }) => ({
    localDescription: { sdp: 'offer' },
    signalingState: 'have-local-offer',
    close: jest.fn(),
    restartIce: jest.fn(),
    setConfiguration: jest.fn(),
    setLocalDescription: jest
      .fn(createPendingPromise)
      .mockImplementationOnce(async () => onCandidate(true)),
    setRemoteDescription: createPendingPromise,
  });
  const session = createMediaSession(
    { createConnection, release: jest.fn() },
    jest.fn(),
  );
  await session.createOffer(CONFIGURATION);
  return session;
}

test.each([
  ['createOffer', [CONFIGURATION]],
  ['createAnswer', [CONFIGURATION, 'offer']],
  ['acceptAnswer', ['answer']],
])('closing the session rejects a pending %s', async (method, parameters) => {
  const session = await createStalledSession();
  const operation = session[method](...parameters);

  session.close();

  await expect(operation).rejects.toThrow('the connection was closed');
});
