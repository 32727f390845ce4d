import { findFreePort } from '../../../dev/rig/ports';
import { startProgram } from './peerProgram';

export async function startRtpengine() {
  const port = await findFreePort();
  const program = await startProgram(
    `rtpengine --config-file=none --table=-1 --foreground --log-stderr --interface=127.0.0.1
     --listen-ng=127.0.0.1:${port} --port-min=30000 --port-max=32000`,
    { readyText: 'Startup complete' },
  );
  return {
    ...program,
    port,
    settings: { RTPENGINE_HOST: '127.0.0.1', RTPENGINE_PORT: String(port) },
  };
}
