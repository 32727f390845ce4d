import { createMediaSession } from '../../../src/services/webrtc/createMediaSession';

const CONFIGURATION = { iceServers: [], iceTransportPolicy: 'relay' };

/** As the WebRTC standard specifies for a connection that closes during an operation. */
const createPendingPromise = () => new Promise(() => undefined);

const platform = {
  track: { enabled: true },
  createConnection: () => ({
    signalingState: 'have-local-offer',
    setLocalDescription: createPendingPromise,
    setRemoteDescription: createPendingPromise,
    close: () => undefined,
  }),
  release: () => undefined,
};

test.each([
  ['createOffer', [CONFIGURATION]],
  ['createAnswer', [CONFIGURATION, 'offer']],
  ['acceptAnswer', ['answer']],
])('closing the session rejects a pending %s', async (method, parameters) => {
  const session = createMediaSession(platform, jest.fn());
  const operation = session[method](...parameters);

  session.close();

  await expect(operation).rejects.toThrow('the connection was closed');
});
