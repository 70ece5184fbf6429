import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import type { Language } from '@temavia/contract';
import { Platform } from 'react-native';
import { Failure } from '../../domain/failure';
import { LANGUAGE_TAGS } from '../../domain/languages';
import { createLatch } from '../../domain/latch';
import { createTranscript } from '../../domain/transcript';
import type { Listening, ListenRequest } from '../speechInput';
import { nativePermissions } from './permissions';

const LONGEST_WAIT_MS = 3000;
/** Both platforms say that they have started before they find a language missing. */
const PROBATION_MS = 300;
const LATE_CALLBACK_MS = 500;

/** Android's timeout and no match, and iOS's "Retry" and "No speech detected". */
const NOTHING_HEARD = /^(6|7|203|1110)\//;

/** Their recogniser failed too late to hand over, so they are recorded from now on. */
const unreliableLanguages = new Set<Language>();
let lastSessionGone: Promise<unknown> = Promise.resolve();

/** The library takes its handlers at the first `start` after a `destroy`. */
function watchSession({ lang, onWords }: ListenRequest) {
  const isIos = Platform.OS === 'ios';
  const withEarlierSpeech = createTranscript(lang);
  const session = {
    text: '',
    started: createLatch(),
    ended: createLatch(),
    microphoneOpen: true,
    failed: false,
  };

  function hear({ value }: SpeechResultsEvent) {
    // Android's last result may be empty after good partial ones.
    if (!value?.[0]) return;
    session.text = isIos ? withEarlierSpeech(value[0]) : value[0];
    onWords(session.text);
  }

  function fail({ error }: SpeechErrorEvent = {}) {
    if (session.ended.isOpen()) return;
    session.failed = !NOTHING_HEARD.test(error?.message ?? '');
    session.started.open();
    session.ended.open();
  }

  Voice.onSpeechStart = session.started.open;
  Voice.onSpeechError = fail;
  // iOS sends results for partial text too, and ends last. Android ends, then sends its result.
  Voice.onSpeechPartialResults = event => {
    if (!isIos) hear(event);
  };
  Voice.onSpeechResults = event => {
    hear(event);
    if (!isIos) session.ended.open();
  };
  Voice.onSpeechEnd = () => {
    session.microphoneOpen = false;
    if (isIos) session.ended.open();
  };
  return { session, fail };
}

async function release(): Promise<void> {
  // On iOS, a task that was cut off calls back late and tears down whichever one runs by then.
  if (Platform.OS === 'ios')
    lastSessionGone = createLatch().wait(LATE_CALLBACK_MS);
  await Voice.destroy();
}

/** Null where the phone cannot promise to keep the speech on the device. */
export async function recogniseOnDevice(
  request: ListenRequest,
): Promise<Listening | null> {
  const { lang, onEnded } = request;
  await lastSessionGone;
  if (unreliableLanguages.has(lang)) return null;
  const access = await nativePermissions.check('speechRecognition');
  if (access !== 'granted') return null;

  const { session, fail } = watchSession(request);
  Voice.start(LANGUAGE_TAGS[lang], {
    ON_DEVICE: true,
    REQUEST_PERMISSIONS_AUTO: false,
    EXTRA_MAX_RESULTS: 1,
  }).catch(() => fail());
  if (!(await session.started.wait(LONGEST_WAIT_MS))) fail();
  await session.ended.wait(PROBATION_MS);
  if (session.failed) {
    await release();
    return null;
  }

  void session.ended.wait().then(onEnded);
  return {
    async stop() {
      // Stopping twice is an error on Android, which would come before the result.
      if (session.microphoneOpen && !session.ended.isOpen())
        Voice.stop().catch(() => fail());
      await session.ended.wait(LONGEST_WAIT_MS);
      await release();

      const text = session.text.trim();
      if (text || !session.failed) return { kind: 'words', text };
      unreliableLanguages.add(lang);
      throw new Failure('unexpected');
    },
  };
}
