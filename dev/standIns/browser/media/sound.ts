import { SECOND_MS } from '../../../../common/clock';
import type {
  SoundPlayer,
  SoundRecorder,
} from '../../../../src/services/device/media';
import type { BrowserFileSystem } from './fileSystem';

const METERING_INTERVAL_MS = 100;

export function createBrowserSoundRecorder(
  files: BrowserFileSystem,
): SoundRecorder {
  let stopRecording: (() => Promise<void>) | undefined;
  return {
    async start(path, onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
      const recorded = new Promise<Blob>(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const samples = new Float32Array(analyser.fftSize);
      const startedAt = performance.now();
      const timer = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        const peak = Math.min(1, Math.max(...samples.map(Math.abs)));
        onProgress(performance.now() - startedAt, Math.sqrt(peak));
      }, METERING_INTERVAL_MS);
      recorder.start();

      stopRecording = async () => {
        clearInterval(timer);
        recorder.stop();
        files.setBlob(path, await recorded);
        stream.getTracks().forEach(track => track.stop());
        await audioContext.close();
      };
    },
    stop: async () => stopRecording?.(),
  };
}

export function createBrowserSoundPlayer(): SoundPlayer {
  const audio = new Audio();
  return {
    start(uri, listener) {
      audio.ontimeupdate = () =>
        listener.onProgress(audio.currentTime * SECOND_MS);
      audio.onended = () => listener.onEnd();
      audio.src = uri;
      return audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seek(positionMs) {
      audio.currentTime = positionMs / SECOND_MS;
    },
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
