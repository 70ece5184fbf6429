export const LIMITS = {
  minDays: 1,
  maxDays: 7,
  maxStopsPerDay: 6,
  topicCharacters: 80,
  placeCharacters: 200,
  carriedQuestions: 8,
  /** Any one sentence or paragraph that the model writes for a route or report. */
  passageCharacters: 2000,
  translationCharacters: 1000,
  reflectionCharacters: 5000,
  recordingSeconds: 60,
  /** A minute of 16 kHz mono WAV, with room for a late stop. */
  audioBytes: 2_100_000,
  photoEdgePixels: 1600,
  imageBytes: 3_000_000,
  questionCharacters: 500,
  ocrCharacters: 4000,
  earlierPhotoTurns: 6,
  reportItems: 200,
} as const;

export const TIMEOUTS_MS = { request: 30_000, streamSilence: 60_000 } as const;
