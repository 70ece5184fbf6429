import type { ModelCall } from './model';

// Estimates on the high side, used until the provider gives its own count.

/** One CJK character is three bytes, and about one token. */
const TEXT_BYTES_PER_TOKEN = 3;
/** 32 tokens for a second of 16 kHz mono sound. */
const AUDIO_BYTES_PER_TOKEN = 1000;
const TOKENS_PER_IMAGE = 2500;

export const textTokens = (text: string) =>
  Math.ceil(Buffer.byteLength(text) / TEXT_BYTES_PER_TOKEN);

export const audioTokens = (wav: Uint8Array) =>
  Math.ceil(wav.length / AUDIO_BYTES_PER_TOKEN);

export const promptTokens = ({ instructions, input, jpeg }: ModelCall) =>
  textTokens(instructions + JSON.stringify(input)) +
  (jpeg ? TOKENS_PER_IMAGE : 0);
