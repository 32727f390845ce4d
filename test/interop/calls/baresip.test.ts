import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RING_TIMEOUT_MS } from '../../../common/wire/calls';
import { findFreePort } from '../../../dev/rig/ports';
import { BARESIP_TONE_HZ, startBaresip } from '../../support/calls/baresip';
import { createBrowserPeer } from '../../support/calls/browserPeer';
import {
  OUTSIDE_NUMBER,
  PHONE_TONE_HZ,
  startCallFixture,
  waitForRecords,
  waitForRing,
  waitForState,
} from '../../support/calls/callFixture';
import { startRtpengine } from '../../support/calls/rtpengine';
import { launchChromium } from '../../support/browser/chromium';
import { waitUntil } from '../../support/waitUntil';

const directory = mkdtempSync(join(tmpdir(), 'selvary-sip-tls-'));
const certificatePath = join(directory, 'certificate.pem');
const resources = [];
let browser;
let page;

beforeAll(async () => {
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=carrier
    -addext subjectAltName=IP:127.0.0.1 -keyout certificate.pem -out certificate.pem`;
  execFileSync('openssl', request.split(/\s+/), {
    cwd: directory,
    stdio: 'ignore',
  });
  browser = await launchChromium();
  page = await browser.newPage();
});
afterEach(async () => {
  for (const resource of resources.splice(0).reverse()) {
    await resource.close();
  }
});
afterAll(async () => {
  await browser.close();
  rmSync(directory, { recursive: true });
});

async function trackResource(starting) {
  const resource = await starting;
  resources.push(resource);
  return resource;
}

/** baresip also binds the port above its SIP port. */
async function findPortPair() {
  let port = await findFreePort();
  for (
    let nextPort = await findFreePort();
    nextPort !== port + 1;
    nextPort = await findFreePort()
  ) {
    port = nextPort;
  }
  return port;
}

async function startScenario({ engine, codec, transport = 'udp' }) {
  const sipPort = await findPortPair();
  const isTls = transport === 'tls';
  const certificate = isTls ? readFileSync(certificatePath, 'utf8') : '';
  const baresip = await trackResource(
    startBaresip({ sipPort, codec, certificate }),
  );
  const rtpengine =
    engine === 'rtpengine' ? await trackResource(startRtpengine()) : {};
  const fixture = await trackResource(
    startCallFixture({
      ...rtpengine.settings,
      SIP_TRANSPORT: transport,
      SIP_TRUNK_PORT: String(isTls ? sipPort + 1 : sipPort),
      SIP_TLS_CA_FILE: certificatePath,
    }),
  );
  const phone = await fixture.createPhone();
  const personaUri = `sip:${phone.e164}@127.0.0.1:${fixture.carrier.info.sipPort};transport=${transport}`;
  return {
    baresip,
    fixture,
    phone,
    dialPersona: () => baresip.sendCommand('dial', personaUri),
  };
}

async function expectAudioBothWays(peer, baresip, toneHz = PHONE_TONE_HZ) {
  await peer.playTone(toneHz);
  await waitUntil(async () =>
    expect(await peer.getHeardHz()).toBe(BARESIP_TONE_HZ),
  );
  await waitUntil(() => expect(baresip.getHeardHz()).toBe(toneHz));
}

describe.each(['child process', 'rtpengine'])(
  'Chromium and baresip through %s',
  engine => {
    test.each([
      ['PCMU', 'udp'],
      ['PCMA', 'tls'],
    ])(
      'an outgoing %s call over %s has audio and keypad tones',
      async (codec, transport) => {
        const { baresip, phone } = await startScenario({
          engine,
          codec,
          transport,
        });
        const { callId, peer } = await phone.callNumber(
          OUTSIDE_NUMBER,
          await createBrowserPeer(page),
        );
        await expectAudioBothWays(peer, baresip);
        await phone.sendDigits(callId, '155#');
        await waitUntil(() => expect(baresip.getDigits()).toBe('155#'));
        await phone.endCall(callId);
        await waitUntil(() =>
          expect(baresip.getEvents()).toContain('CALL_CLOSED'),
        );
      },
    );

    test.each([
      ['PCMA', 'udp'],
      ['PCMU', 'tcp'],
    ])(
      'an incoming %s call over %s has audio and keypad tones',
      async (codec, transport) => {
        const { baresip, phone, dialPersona } = await startScenario({
          engine,
          codec,
          transport,
        });
        dialPersona();
        const { callId } = await waitForRing(phone);
        const peer = await phone.answerOutsideCall(
          callId,
          await createBrowserPeer(page),
        );
        await expectAudioBothWays(peer, baresip);
        await phone.sendDigits(callId, '*0');
        await waitUntil(() => expect(baresip.getDigits()).toBe('*0'));
        baresip.sendCommand('hangup');
        await waitForState(phone, callId, 'ended');
      },
    );

    test("a call survives a new connection from the phone and the carrier's hold", async () => {
      const { baresip, phone } = await startScenario({ engine, codec: 'PCMU' });
      const { callId, peer } = await phone.callNumber(
        OUTSIDE_NUMBER,
        await createBrowserPeer(page),
      );
      await expectAudioBothWays(peer, baresip);
      const newPeer = await phone.createPeer(
        callId,
        await createBrowserPeer(page),
      );
      await phone.sendSignal(callId, newPeer.offer);
      await expectAudioBothWays(newPeer, baresip, 1400);
      for (const command of ['hold', 'resume']) {
        const eventsLength = baresip.getEvents().length;
        baresip.sendCommand(command);
        await waitUntil(() =>
          expect(baresip.getEvents().slice(eventsLength)).toContain(
            'CALL_REMOTE_SDP',
          ),
        );
      }
      // baresip stops recording at a hold, so a digit shows that it receives again.
      await phone.sendDigits(callId, '7');
      await waitUntil(() => expect(baresip.getDigits()).toBe('7'));
    });

    test('an unanswered call leaves a voicemail', async () => {
      const { fixture, phone, dialPersona } = await startScenario({
        engine,
        codec: 'PCMA',
      });
      dialPersona();
      await waitForRing(phone);
      fixture.clock.advance(RING_TIMEOUT_MS);
      await waitForRecords(phone);
      await waitUntil(() => {
        fixture.clock.advance(1000);
        expect(phone.listRecords().at(-1).voicemail).not.toBeNull();
      });
    });
  },
);
