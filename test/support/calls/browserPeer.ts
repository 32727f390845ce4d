/* eslint-env browser */
import type { Page } from 'playwright';

/** Chromium's WebRTC, with an oscillator for a microphone. It answers `remoteOffer` if given, and offers otherwise. */
export async function createBrowserPeer(
  page: Page,
  config = {},
  remoteOffer = '',
) {
  const handle = await page.evaluateHandle(
    async options => {
      const connection = new RTCPeerConnection(options.config);
      const context = new AudioContext();
      const microphone = context.createMediaStreamDestination();
      const analyser = new AnalyserNode(context, {
        fftSize: 8192,
        smoothingTimeConstant: 0,
      });
      // Chromium decodes a remote track only while a media element plays it.
      const speaker = new Audio();
      connection.ontrack = ({ track }) => {
        speaker.autoplay = true;
        speaker.srcObject = new MediaStream([track]);
        context.createMediaStreamSource(speaker.srcObject).connect(analyser);
      };
      connection.addTrack(microphone.stream.getTracks()[0]);
      if (options.remoteOffer) {
        await connection.setRemoteDescription({
          type: 'offer',
          sdp: options.remoteOffer,
        });
      }
      await new Promise(resolve => {
        connection.onicecandidate = ({ candidate }) =>
          candidate ?? resolve(null);
        connection.setLocalDescription();
      });
      return { connection, context, microphone, analyser };
    },
    { config, remoteOffer },
  );

  return {
    offer: await handle.evaluate(
      ({ connection }) => connection.localDescription.sdp,
    ),
    acceptAnswer: (answer: string) =>
      handle.evaluate(
        ({ connection }, sdp) =>
          connection.setRemoteDescription({ type: 'answer', sdp }),
        answer,
      ),
    playTone: (toneHz: number) =>
      handle.evaluate(({ context, microphone }, frequency) => {
        const oscillator = new OscillatorNode(context, { frequency });
        oscillator
          .connect(new GainNode(context, { gain: 0.3 }))
          .connect(microphone);
        oscillator.start();
      }, toneHz),
    getHeardHz: () =>
      handle.evaluate(({ analyser, context }) => {
        const decibels = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatFrequencyData(decibels);
        const peak = Math.max(...decibels);
        const peakHz =
          (decibels.indexOf(peak) * context.sampleRate) / analyser.fftSize;
        return peak > -60 ? 20 * Math.round(peakHz / 20) : null;
      }),
    close: () =>
      Promise.allSettled([
        handle.evaluate(({ connection, context }) => {
          connection.close();
          return context.close();
        }),
      ]),
  };
}
