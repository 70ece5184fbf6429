import { sampleJourney, storeSamples } from '../../../dev/samples';
import { makeWav } from '../../../dev/samples/wav';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { createLatch } from '../../domain/latch';
import { translationTable } from '../../storage/tables';
import { eraseAll } from '../erase';
import { deleteJourney } from '../journeys';
import { takeSpokenTurn } from '../spokenTurn';
import { translateText, TRANSLATION_JOB } from '../translation';

let app, services, plan;

beforeEach(async () => {
  ({ app, services } = await launchTestApp());
  const journey = sampleJourney();
  await storeSamples(app, { journeys: [journey] });
  plan = {
    id: 'turn',
    pair: { source: 'en', target: 'ja' },
    journeyId: journey.id,
  };
});
afterEach(() => jest.useRealTimers());

const stored = () => translationTable.select(app.db);
const settle = () => new Promise(resolve => setTimeout(resolve));
const failed = failure => ({ ok: false, failure });
const gave = (kind, rest = {}) => ({ ok: true, value: { kind, ...rest } });

const INTERRUPTIONS = [
  ['cancelling', () => app.jobs.cancel(TRANSLATION_JOB), null],
  ['going offline', () => services.network.setOnline(false), 'offline'],
  ['deleting the journey', () => deleteJourney(app, plan.journeyId), null],
  ['erasing everything', () => eraseAll(app), null],
];

describe('a typed turn', () => {
  it('is saved once, however often it is tapped', async () => {
    const send = () => translateText(app, plan, ' Thank you.\n');
    await Promise.all([send(), send()]);
    expect(services.api.calls).toHaveLength(1);
    expect(await stored()).toMatchObject([
      {
        journeyId: plan.journeyId,
        sourceText: 'Thank you.',
        targetText: 'ありがとうございます。',
        reading: 'Arigatō gozaimasu.',
        input: 'text',
        saved: false,
      },
    ]);
  });

  it.each([
    ['blank text', ' \u3000\n', 'ja'],
    ['1,001 characters', '𠮷'.repeat(1001), 'ja'],
    ['the same language twice', 'Hello.', 'en'],
  ])('refuses %s without a call', async (_, text, target) => {
    const pair = { source: 'en', target };
    expect(await translateText(app, { ...plan, pair }, text)).toEqual(
      failed('invalid'),
    );
    expect(services.api.calls).toEqual([]);
  });

  it.each(INTERRUPTIONS)(
    'saves no late reply after %s',
    async (_, interrupt, failure) => {
      services.api.translateText = (_request, signal) =>
        new Promise(resolve =>
          signal.addEventListener('abort', () =>
            resolve({ sourceText: 'a', targetText: 'b' }),
          ),
        );
      const outcome = translateText(app, plan, 'Hello.');
      await settle();
      await interrupt();
      expect(await outcome).toEqual(failed(failure));
      expect(await stored()).toEqual([]);
    },
  );
});

describe('a spoken turn', () => {
  async function speak(whileListening = speaker => speaker.finished.open()) {
    const speaker = {
      finished: createLatch(),
      onListening: () => whileListening(speaker),
      onWords() {},
    };
    const outcome = await takeSpokenTurn(app, plan, speaker);
    expect(await services.files.list('scratch')).toEqual([]);
    expect(services.speechInput.microphoneOpen).toBe(false);
    return outcome;
  }

  it('sends its recording, saves the reply and deletes the recording', async () => {
    expect(await speak()).toEqual(gave('saved'));
    expect(services.api.calls).toMatchObject([
      { method: 'translateAudio', upload: { type: 'audio/wav' } },
    ]);
    expect(await stored()).toMatchObject([
      { sourceText: 'Who built this bridge?', input: 'voice' },
    ]);
  });

  it('ends by itself after a minute', async () => {
    jest.useFakeTimers();
    const outcome = speak(() => {});
    await jest.advanceTimersByTimeAsync(59_999);
    expect(services.speechInput.microphoneOpen).toBe(true);
    expect(await services.files.list('scratch')).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toEqual(gave('saved'));
  });

  it.each([
    [
      'two silent seconds',
      () => makeWav({ seconds: 2, signal: () => 0 }),
      failed('noSpeech'),
    ],
    ['a blip', () => makeWav({ seconds: 0.1 }), gave('tooShort')],
    [
      'over a minute',
      () => makeWav({ seconds: 62, sampleRate: 1000 }),
      failed('tooLarge'),
    ],
    [
      'what is not audio',
      () => Buffer.from('<html>'),
      failed('speechUnavailable'),
    ],
    ['words from the device', () => 'Hello', gave('words', { text: 'Hello' })],
    ['a slip with no words', () => '', gave('tooShort')],
  ])('uploads nothing for %s', async (_, sound, outcome) => {
    services.speechInput.hears = sound();
    expect(await speak()).toEqual(outcome);
    expect(services.api.calls).toEqual([]);
  });

  it.each([
    ['a refusal', () => services.api.setFaults({ refuse: true }), 'refused'],
    [
      'a lost connection',
      () => services.api.setFaults({ offline: true }),
      'offline',
    ],
    [
      'a full disk',
      () =>
        jest
          .spyOn(services.sql, 'write')
          .mockRejectedValue(new Error('SQLITE_FULL')),
      'storageFull',
    ],
  ])('leaves nothing after %s', async (_, arrange, failure) => {
    arrange();
    expect(await speak()).toEqual(failed(failure));
    expect(await stored()).toEqual([]);
  });

  it.each(INTERRUPTIONS)(
    'sends nothing after %s in mid-sentence',
    async (_, interrupt, failure) => {
      let interruption;
      expect(await speak(() => (interruption = interrupt()))).toEqual(
        failed(failure),
      );
      await interruption;
      expect(services.api.calls).toEqual([]);
    },
  );

  it.each(INTERRUPTIONS)(
    'leaves nothing after %s in mid-upload',
    async (_, interrupt, failure) => {
      services.api.setFaults({ hold: true });
      const outcome = speak();
      await settle();
      await interrupt();
      expect(await outcome).toEqual(failed(failure));
      expect(services.api.calls).toMatchObject([{ aborted: true }]);
      expect(await stored()).toEqual([]);
    },
  );

  it('opens no microphone that is denied, or while offline', async () => {
    const listen = jest.spyOn(services.speechInput, 'listen');
    services.permissions.states.microphone = 'blocked';
    expect(await speak()).toEqual(gave('denied'));

    services.permissions.states.microphone = 'granted';
    services.network.setOnline(false);
    expect(await speak()).toEqual(failed('offline'));
    expect(listen).not.toHaveBeenCalled();
  });
});
