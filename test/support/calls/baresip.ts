import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { mulaw } from 'alawmulaw';
import { analyseAudio } from '../../../dev/outside/calls/audioMeter';
import { findFreePort } from '../../../dev/rig/ports';
import {
  generateTone,
  SAMPLE_RATE,
} from '../../../server/src/services/media/codecs';
import { encodeWav } from '../../../server/src/services/media/wav';
import { OUTSIDE_NUMBER } from './callFixture';
import { startProgram } from './peerProgram';
import { readWavSamples } from './wavSamples';

export const BARESIP_TONE_HZ = 700;

/** A softphone that answers by itself, plays a tone and records. With `certificate`, TLS listens on `sipPort + 1`. */
export async function startBaresip({ sipPort, codec, certificate = '' }) {
  const controlPort = await findFreePort();
  const config = [
    `sip_listen 127.0.0.1:${sipPort}`,
    certificate && 'sip_certificate certificate.pem',
    'net_interface 127.0.0.1',
    'dns_server 127.0.0.1:9',
    'audio_source aufile,tone.wav',
    'audio_player aubridge,none',
    'audio_alert aubridge,none',
    'snd_path .',
    `ctrl_tcp_listen 127.0.0.1:${controlPort}`,
    'module_path /usr/lib/baresip/modules',
    ...['g711', 'aufile', 'aubridge', 'sndfile'].map(
      name => `module ${name}.so`,
    ),
    ...['account', 'menu', 'ctrl_tcp'].map(name => `module_app ${name}.so`),
  ];
  const program = await startProgram('stdbuf -oL baresip -4 -f .', {
    readyText: 'baresip is ready',
    files: {
      config: `${config.join('\n')}\n`,
      accounts: `<sip:${OUTSIDE_NUMBER}@127.0.0.1>;regint=0;answermode=auto;audio_codecs=${codec}\n`,
      'certificate.pem': certificate,
      'tone.wav': encodeWav(
        mulaw.decode(generateTone([BARESIP_TONE_HZ], 120 * SAMPLE_RATE)),
      ),
    },
  });
  const control = connect(controlPort, '127.0.0.1');
  let events = '';
  await once(
    control.on('data', chunk => (events += chunk)),
    'connect',
  );

  return {
    getOutput: program.getOutput,
    getEvents: () => events,
    getDigits: () =>
      [...events.matchAll(/"CALL_DTMF_START"[^}]*"param":"(.)"/g)]
        .map(match => match[1])
        .join(''),
    getHeardHz() {
      const name = readdirSync(program.directory).findLast(file =>
        file.endsWith('dec.wav'),
      );
      const samples = readWavSamples(
        readFileSync(join(program.directory, name)),
      );
      return analyseAudio(samples.subarray(-800)).frequencyHz;
    },
    sendCommand(command: string, params = '') {
      const json = JSON.stringify({ command, params });
      control.write(`${json.length}:${json},`);
    },
    close() {
      control.destroy();
      return program.close();
    },
  };
}
