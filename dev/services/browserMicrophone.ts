import { meanBy, noop } from 'es-toolkit';

import { convertDecibelsToLevel } from '../../services/audio/level';
import type { Microphone, Recording } from '../../services/audio/recorder';

/** The browser's voice processing would attenuate the aspiration that is being scored. */
const AUDIO_CONSTRAINTS = { channelCount: 1, echoCancellation: false, noiseSuppression: false };

/** Records WebM in memory, because a browser has neither an AAC encoder nor a file system. */
export function createBrowserMicrophone(): Microphone {
  return { prepareRecording: () => Promise.resolve(createRecording()), deleteAllFiles: noop };
}

/** Opens the stream on `start`, because an open stream already captures audio. */
function createRecording(): Recording {
  const stream = new MediaStream();
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm;codecs=opus' });
  let meter: LevelMeter | null = null;

  return {
    start: async () => {
      const input = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
      input.getTracks().forEach((track) => stream.addTrack(track));
      recorder.start();
      meter = createLevelMeter(stream);
    },

    getLevel: () => meter?.getLevel() ?? 0,

    stop: async () => {
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      const bytes = new Uint8Array(await data.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },

    release: () => {
      stream.getTracks().forEach((track) => track.stop());
      meter?.close();
    },
  };
}

interface LevelMeter {
  getLevel: () => number;
  close: () => void;
}

function createLevelMeter(stream: MediaStream): LevelMeter {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  return {
    getLevel: () => {
      analyser.getFloatTimeDomainData(samples);
      const power = meanBy([...samples], (sample) => sample ** 2);
      return convertDecibelsToLevel(10 * Math.log10(power), 'average');
    },
    close: () => void context.close(),
  };
}
