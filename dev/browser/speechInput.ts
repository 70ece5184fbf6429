import { WaveFile } from 'wavefile';
import {
  RECORDING_SAMPLE_RATE,
  type SpeechInput,
} from '../../src/device/speechInput';
import { Failure } from '../../src/domain/failure';
import { tone } from '../samples/wav';
import { browserFiles } from './files';

/** Ends a capture and gives its samples. */
type Capture = () => Promise<Float32Array>;

function captureMicrophone(stream: MediaStream, onEnded: () => void): Capture {
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.onstop = onEnded;
  recorder.start();

  return async () => {
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    return new OfflineAudioContext(1, 1, RECORDING_SAMPLE_RATE)
      .decodeAudioData(await (await recorded).arrayBuffer())
      .then(
        audio => audio.getChannelData(0),
        // A brief tap ends before the first whole frame.
        () => new Float32Array(),
      );
  };
}

/** For a machine with no microphone. The stand-in model hears its phrase in any sound. */
function captureSample(): Capture {
  const startedAt = Date.now();
  const hum = tone(0.2);
  return async () =>
    Float32Array.from(
      { length: ((Date.now() - startedAt) / 1000) * RECORDING_SAMPLE_RATE },
      (_, index) => hum(index / RECORDING_SAMPLE_RATE),
    );
}

function toWav(samples: Float32Array): Uint8Array {
  const wav = new WaveFile();
  const integers = Int16Array.from(
    samples,
    sample => Math.max(-1, Math.min(1, sample)) * 0x7fff,
  );
  wav.fromScratch(1, RECORDING_SAMPLE_RATE, '16', integers);
  return wav.toBuffer();
}

// It always records: a browser's own speech recognition sends the audio to its maker.
export const browserSpeechInput: SpeechInput = {
  async listen({ recordingPath, onEnded }) {
    const endCapture = await navigator.mediaDevices
      .getUserMedia({ audio: { noiseSuppression: false } })
      .then(
        stream => captureMicrophone(stream, onEnded),
        (error: DOMException) => {
          if (error.name === 'NotFoundError') return captureSample();
          throw new Failure('speechUnavailable', error);
        },
      );
    return {
      async stop() {
        await browserFiles.write(recordingPath, toWav(await endCapture()));
        return { kind: 'recording' };
      },
    };
  },
};
