import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeWav, tone } from '../../dev/samples/wav';
import { inspectRecording } from './audio';

const silence = () => 0;
const between = (from, to, sound) => time =>
  time >= from && time < to ? sound(time) : 0;

describe.each([
  ['16-bit samples', {}],
  ['24-bit samples', { bits: 24 }],
  ['float samples', { bits: 32 }],
  ['filler chunks', { padded: true }],
  ['an extensible header', { extensible: true, bits: 24 }],
  ['an extensible float header', { extensible: true, bits: 32, padded: true }],
  ['48 kHz stereo', { sampleRate: 48_000, channels: 2 }],
])('a file with %s', (_, format) => {
  it('tells a low voice from a quiet room', () => {
    const at = level => makeWav({ ...format, signal: tone(level) });
    expect(inspectRecording(at(0.01))).toBe('speech');
    expect(inspectRecording(at(0.002))).toBe('silent');
  });
});

it.each([
  ['two silent seconds', 'silent', { seconds: 2, signal: silence }],
  ['a constant offset', 'silent', { signal: () => 0.1 }],
  ['one knock', 'silent', { signal: between(0.1, 0.14, tone(0.9)) }],
  [
    'one syllable at the end of a minute',
    'speech',
    { seconds: 60, signal: between(59.7, 59.85, tone(0.05, 110)) },
  ],
  [
    'sound in the second channel alone',
    'speech',
    { channels: 2, signal: (time, channel) => channel * tone(0.1)(time) },
  ],
  ['a tap', 'tooShort', { seconds: 0.07 }],
  ['a header alone', 'tooShort', { seconds: 0 }],
  ['a stop half a second late', 'speech', { seconds: 60.5, padded: true }],
  ['61 seconds', 'tooLong', { seconds: 61 }],
  ['two minutes in few bytes', 'tooLong', { seconds: 120, sampleRate: 8000 }],
  ['too many bytes', 'tooLong', { seconds: 30, sampleRate: 48_000 }],
])('takes %s as %s', (_, verdict, options) => {
  expect(inspectRecording(makeWav(options))).toBe(verdict);
});

it.each([0, 0xffffffff])(
  'reads a file whose data size was left at %i',
  size => {
    const wav = makeWav();
    wav.writeUInt32LE(size, 40);
    expect(inspectRecording(wav)).toBe('speech');
  },
);

it('reads bytes that lie inside a larger buffer', () => {
  const shifted = Buffer.concat([Buffer.alloc(3), makeWav()]).subarray(3);
  expect(inspectRecording(shifted)).toBe('speech');
});

it.each([
  ['nothing', Buffer.alloc(0)],
  ['a web page', Buffer.from('<html>Sign in to the Wi-Fi</html>')],
  ['a cut header', makeWav().subarray(0, 30)],
  ['compressed samples', makeWav().fill(85, 20, 21)],
  ['no channels', makeWav().fill(0, 22, 24)],
])('takes %s as notAudio', (_, bytes) => {
  expect(inspectRecording(bytes)).toBe('notAudio');
});

it('never throws on a damaged header', () => {
  const wav = makeWav({ seconds: 0.4, extensible: true });
  const edits = fc.array(fc.tuple(fc.nat(67), fc.nat(255)), { maxLength: 4 });
  const length = fc.oneof(fc.nat(80), fc.constant(wav.length));
  fc.assert(
    fc.property(edits, length, (changes, end) => {
      const damaged = new Uint8Array(wav.subarray(0, end));
      for (const [at, byte] of changes) damaged[at] = byte;
      expect(() => inspectRecording(damaged)).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
