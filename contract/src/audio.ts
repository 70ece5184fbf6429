import { LIMITS } from './limits';

export type RecordingVerdict =
  'speech' | 'silent' | 'tooShort' | 'tooLong' | 'notAudio';

const SHORTEST_SECONDS = 0.3;
/** A recorder stops a moment after the timer that ends it. */
const LATE_STOP_SECONDS = 1;

// Listening to 5 ms in every 20 keeps a silent minute quick without a JIT.
const STEP_SECONDS = 0.02;
const PROBE_SECONDS = 0.005;
/** About -48 dBFS: above a quiet room, below a low voice at arm's length. */
const AUDIBLE_LEVEL = 0.004;
/** 100 ms: less than a syllable, more than the knock of a finger. */
const AUDIBLE_PROBES = 5;

const FORMAT = { integer: 1, float: 3, extensible: 0xfffe };

/** Gives a sample between -1 and 1. */
type SampleReader = (data: DataView, offset: number) => number;

/** By format and bit depth: all that the phone's recorder can write. */
const SAMPLE_READERS: Record<string, SampleReader | undefined> = {
  [`${FORMAT.integer}/16`]: (data, at) => data.getInt16(at, true) / 0x8000,
  [`${FORMAT.integer}/24`]: (data, at) => data.getInt16(at + 1, true) / 0x8000,
  [`${FORMAT.float}/32`]: (data, at) => data.getFloat32(at, true),
};

/** Channels stay interleaved, since only loudness is measured. */
interface Sound {
  sampleCount: number;
  samplesPerSecond: number;
  sampleAt(index: number): number;
}

const tagAt = (bytes: Uint8Array, offset: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** iOS pads its header with other chunks, so no offset is fixed. */
function findChunk(bytes: Uint8Array, tag: string): DataView | undefined {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let start = 20; start <= bytes.length;) {
    const size = file.getUint32(start - 4, true);
    if (tagAt(bytes, start - 8) === tag) {
      // Until a recorder closes its file, the size stays 0 or too large.
      const length = Math.min(size || Infinity, bytes.length - start);
      return new DataView(bytes.buffer, bytes.byteOffset + start, length);
    }
    start += 8 + size + (size % 2);
  }
  return undefined;
}

function readWav(bytes: Uint8Array): Sound | undefined {
  if (tagAt(bytes, 0) !== 'RIFF' || tagAt(bytes, 8) !== 'WAVE') return;
  const header = findChunk(bytes, 'fmt ');
  const data = header && findChunk(bytes, 'data');
  if (!data || header.byteLength < 16) return;

  const extensible =
    header.getUint16(0, true) === FORMAT.extensible && header.byteLength >= 26;
  const format = header.getUint16(extensible ? 24 : 0, true);
  const channels = header.getUint16(2, true);
  const samplesPerSecond = channels * header.getUint32(4, true);
  const bits = header.getUint16(14, true);
  const read = SAMPLE_READERS[`${format}/${bits}`];
  if (!read || samplesPerSecond === 0) return;

  const width = bits / 8;
  return {
    sampleCount: Math.floor(data.byteLength / width),
    samplesPerSecond,
    sampleAt: index => read(data, index * width),
  };
}

/** Measured around the mean, so a microphone's constant offset is silence. */
function isAudible(sound: Sound, start: number, count: number): boolean {
  let sum = 0;
  let squares = 0;
  for (let index = start; index < start + count; index++) {
    const sample = sound.sampleAt(index);
    sum += sample;
    squares += sample * sample;
  }
  return squares / count - (sum / count) ** 2 > AUDIBLE_LEVEL ** 2;
}

function holdsSound(sound: Sound): boolean {
  const step = Math.ceil(sound.samplesPerSecond * STEP_SECONDS);
  const probe = Math.ceil(sound.samplesPerSecond * PROBE_SECONDS);
  let heard = 0;
  for (let start = 0; start + probe <= sound.sampleCount; start += step) {
    if (isAudible(sound, start, probe)) heard++;
    if (heard === AUDIBLE_PROBES) return true;
  }
  return false;
}

/**
 * Says whether a WAV file is worth transcribing, because speech models invent
 * sentences from silence. `speech` means only that it is loud enough to be.
 */
export function inspectRecording(bytes: Uint8Array): RecordingVerdict {
  const sound = readWav(bytes);
  if (!sound) return 'notAudio';

  const seconds = sound.sampleCount / sound.samplesPerSecond;
  if (seconds < SHORTEST_SECONDS) return 'tooShort';
  if (
    seconds >= LIMITS.recordingSeconds + LATE_STOP_SECONDS ||
    bytes.length > LIMITS.audioBytes
  ) {
    return 'tooLong';
  }
  return holdsSound(sound) ? 'speech' : 'silent';
}
