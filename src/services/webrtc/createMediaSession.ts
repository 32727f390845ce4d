import type { IceConfiguration, MediaSession } from '../device/calls';

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of the standard RTCPeerConnection that calls use. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly signalingState: string;
  readonly localDescription: { sdp: string } | null;
  setConfiguration(configuration: IceConfiguration): void;
  restartIce(): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  close(): void;
}

export interface PeerConnectionListener {
  /** `isLast` marks the end of gathering, which carries no candidate. */
  onCandidate(isLast: boolean): void;
  onStateChange(): void;
}

/** An open microphone, and the means to connect it. */
export interface MediaPlatform {
  track: { enabled: boolean };
  createConnection(
    configuration: IceConfiguration,
    listener: PeerConnectionListener,
  ): PeerConnection;
  release(): void;
}

const GATHERING_TIMEOUT_MS = 10_000;
/** An unreachable TURN transport delays the end of gathering by many seconds. */
const NEXT_CANDIDATE_TIMEOUT_MS = 100;

export function createMediaSession(
  platform: MediaPlatform,
  onConnectionChange: (isConnected: boolean) => void,
): MediaSession {
  let connection: PeerConnection | null = null;
  let onCandidate: PeerConnectionListener['onCandidate'] | null = null;
  let abortOperation: (() => void) | null = null;

  /** A closed RTCPeerConnection never settles its pending operation, which would keep the account from closing. */
  function rejectOnClose(operation: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      abortOperation = () => reject(new Error('the connection was closed'));
      operation.then(resolve, reject);
    });
  }

  const reportState = (): void =>
    onConnectionChange(connection?.connectionState === 'connected');

  function configureConnection(
    configuration: IceConfiguration,
  ): PeerConnection {
    connection?.setConfiguration(configuration);
    connection ??= platform.createConnection(configuration, {
      onCandidate: isLast => onCandidate?.(isLast),
      onStateChange: reportState,
    });
    return connection;
  }

  function waitForCandidates(): Promise<void> {
    return new Promise(resolve => {
      let timer = setTimeout(resolve, GATHERING_TIMEOUT_MS);
      onCandidate = isLast => {
        clearTimeout(timer);
        if (isLast) {
          resolve();
        } else {
          timer = setTimeout(resolve, NEXT_CANDIDATE_TIMEOUT_MS);
        }
      };
    });
  }

  async function createDescription(target: PeerConnection): Promise<string> {
    await Promise.all([
      waitForCandidates(),
      rejectOnClose(target.setLocalDescription()),
    ]);
    if (!target.localDescription) {
      throw new Error('localDescription is null after setLocalDescription');
    }
    return target.localDescription.sdp;
  }

  function closeConnection(): void {
    onCandidate?.(true);
    abortOperation?.();
    connection?.close();
    connection = null;
  }

  return {
    createOffer(configuration) {
      connection?.restartIce();
      return createDescription(configureConnection(configuration));
    },
    async createAnswer(configuration, sdp) {
      const target = configureConnection(configuration);
      await rejectOnClose(target.setRemoteDescription({ type: 'offer', sdp }));
      const answer = await createDescription(target);
      // A restart raises no state event if the old route still works.
      reportState();
      return answer;
    },
    async acceptAnswer(sdp) {
      if (connection?.signalingState === 'have-local-offer') {
        await rejectOnClose(
          connection.setRemoteDescription({ type: 'answer', sdp }),
        );
        reportState();
      }
    },
    closeConnection,
    setMuted(isMuted) {
      platform.track.enabled = !isMuted;
    },
    close() {
      closeConnection();
      platform.release();
    },
  };
}
