interface WavOptions {
  seconds?: number;
  /** The sample, from -1 to 1, at a time in seconds. */
  signal?: (time: number, channel: number) => number;
  sampleRate?: number;
  channels?: number;
  /** 32 means float, as it does to the phone's recorder. */
  bits?: 16 | 24 | 32;
  extensible?: boolean;
  /** Adds the filler chunks that iOS writes around the header. */
  padded?: boolean;
}

export const tone =
  (level: number, hertz = 220) =>
  (time: number) =>
    level * Math.sin(2 * Math.PI * hertz * time);

function chunk(tag: string, body: Buffer): Buffer {
  const head = Buffer.alloc(8, tag);
  head.writeUInt32LE(body.length, 4);
  return Buffer.concat([head, body, Buffer.alloc(body.length % 2)]);
}

export function makeWav({
  seconds = 1,
  signal = tone(0.2),
  sampleRate = 16_000,
  channels = 1,
  bits = 16,
  extensible = false,
  padded = false,
}: WavOptions = {}): Buffer {
  const width = bits / 8;
  const format = bits === 32 ? 3 : 1;
  const header = Buffer.alloc(extensible ? 40 : 16);
  header.writeUInt16LE(extensible ? 0xfffe : format, 0);
  header.writeUInt16LE(channels, 2);
  header.writeUInt32LE(sampleRate, 4);
  header.writeUInt32LE(sampleRate * channels * width, 8);
  header.writeUInt16LE(channels * width, 12);
  header.writeUInt16LE(bits, 14);
  if (extensible) {
    header.writeUInt16LE(22, 16);
    header.writeUInt16LE(bits, 18);
    header.writeUInt16LE(format, 24);
    header.write('000000001000800000aa00389b71', 26, 'hex');
  }

  const count = Math.round(seconds * sampleRate) * channels;
  const data = Buffer.alloc(count * width);
  for (let index = 0; index < count; index++) {
    const time = Math.floor(index / channels) / sampleRate;
    const sample = signal(time, index % channels);
    const at = index * width;
    if (bits === 32) data.writeFloatLE(sample, at);
    else data.writeIntLE(Math.round(sample * (2 ** (bits - 1) - 1)), at, width);
  }

  const filler = (tag: string, size: number) =>
    padded ? [chunk(tag, Buffer.alloc(size))] : [];
  return chunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      ...filler('JUNK', 27),
      chunk('fmt ', header),
      ...filler('FLLR', 4008),
      chunk('data', data),
    ]),
  );
}
