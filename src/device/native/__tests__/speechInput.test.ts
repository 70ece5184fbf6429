/** The voice library's own JavaScript runs here, over a native side that follows its sources. */

const mockAudio = { log: [], options: null, startResult: null, onError: null };
const mockPermission = { state: 'granted' };

jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/src/types'),
  FilePreset: jest.requireActual('react-native-audio-api/src/utils/filePresets')
    .default,
  AudioManager: {
    setAudioSessionOptions: ({ iosCategory }) =>
      mockAudio.log.push(iosCategory),
    setAudioSessionActivity: async active =>
      mockAudio.log.push(active ? 'activate' : 'deactivate'),
  },
  AudioRecorder: class {
    enableFileOutput(options) {
      mockAudio.options = options;
      mockAudio.log.push('enableFileOutput');
      return { status: 'success' };
    }
    onError = listener => (mockAudio.onError = listener);
    clearOnError = () => (mockAudio.onError = null);
    async start({ fileNameOverride }) {
      mockAudio.log.push(`record ${fileNameOverride}.wav`);
      return mockAudio.startResult;
    }
    async stop() {
      mockAudio.log.push('stopRecording');
      return { status: 'success' };
    }
  },
}));
jest.mock('../files', () => ({ writablePath: async path => `/cache/${path}` }));
jest.mock('../permissions', () => ({
  nativePermissions: { check: async () => mockPermission.state },
}));

const RECORDING = [
  'enableFileOutput',
  'playAndRecord',
  'activate',
  'record turn.wav',
];

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockAudio, { log: [], startResult: { status: 'success' } });
  mockPermission.state = 'granted';
});
afterEach(() => jest.useRealTimers());

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

function phone(os: 'ios' | 'android') {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  const emit = (name, body?) => DeviceEventEmitter.emit(name, body);
  const method = name =>
    jest.fn((...args) => {
      mockAudio.log.push(name);
      args.at(-1)(false);
    });
  const native = (NativeModules.Voice = {
    startSpeech: method('startSpeech'),
    stopSpeech: method('stopSpeech'),
    destroySpeech: method('destroySpeech'),
    addListener() {},
    removeListeners() {},
  });
  const { nativeSpeechInput } = require('../speechInput');

  return {
    native,
    emit,
    fail: (code, message?) =>
      emit('onSpeechError', { error: { code, message } }),
    iosResult(text, isFinal = false) {
      emit('onSpeechResults', { value: [text] });
      emit('onSpeechPartialResults', { value: ['a worse guess', text] });
      emit('onSpeechRecognized', { isFinal });
      if (isFinal) emit('onSpeechEnd');
    },
    /** Both platforms answer `start` first, and only then send events. */
    async listen(afterStart = () => emit('onSpeechStart'), lang = 'en') {
      const request = {
        lang,
        recordingPath: 'scratch/turn.wav',
        onWords: jest.fn(),
        onEnded: jest.fn(),
      };
      const opening = nativeSpeechInput.listen(request);
      opening.catch(() => {});
      await pass(600);
      afterStart();
      await pass(3000);
      return { ...request, ...(await opening) };
    },
  };
}

describe('on iOS', () => {
  it('takes partial results as partial, and waits for the last one', async () => {
    const ios = phone('ios');
    const turn = await ios.listen();
    ios.iosResult('Who');
    ios.iosResult('Who built this');
    await pass(0);
    expect(turn.onWords).toHaveBeenLastCalledWith('Who built this');
    expect(turn.onEnded).not.toHaveBeenCalled();

    const heard = turn.stop();
    await pass(400);
    ios.iosResult('Who built this bridge', true);
    expect(await heard).toEqual({
      kind: 'words',
      text: 'Who built this bridge',
    });
    expect(mockAudio.log).toEqual([
      'startSpeech',
      'stopSpeech',
      'destroySpeech',
    ]);
  });

  it('keeps what was said before a pause', async () => {
    const ios = phone('ios');
    const turn = await ios.listen();
    ios.iosResult('I study old maps');
    await pass(2000);
    ios.iosResult('I study old maps');
    ios.iosResult('May');
    ios.iosResult('May I see one', true);
    expect((await turn.stop()).text).toBe('I study old maps May I see one');
  });

  it.each([
    ['has no model for the language', ios => ios.fail('on_device_unavailable')],
    [
      'starts, and then finds dictation switched off',
      ios => {
        ios.emit('onSpeechStart');
        ios.fail('recognition_fail', '201/Siri and Dictation are disabled');
      },
    ],
    ['never answers', () => {}],
  ])(
    'frees the microphone and records when the recogniser %s',
    async (_, behave) => {
      const ios = phone('ios');
      const turn = await ios.listen(() => behave(ios));
      expect(await turn.stop()).toEqual({ kind: 'recording' });
      expect(turn.onEnded).not.toHaveBeenCalled();
      expect(mockAudio.log).toEqual([
        'startSpeech',
        'destroySpeech',
        ...RECORDING,
        'stopRecording',
        'deactivate',
      ]);
    },
  );

  it('records 16 kHz mono WAV into scratch when recognition is denied', async () => {
    mockPermission.state = 'blocked';
    await phone('ios').listen();
    const {
      BitDepth,
      FileDirectory,
      FileFormat,
    } = require('react-native-audio-api');
    expect(mockAudio.log).toEqual(RECORDING);
    expect(mockAudio.options).toMatchObject({
      format: FileFormat.Wav,
      channelCount: 1,
      preset: { sampleRate: 16_000, bitDepth: BitDepth.Bit16 },
      directory: FileDirectory.Cache,
      subDirectory: 'scratch',
    });
  });

  it('gives no words for silence', async () => {
    const ios = phone('ios');
    const heard = (await ios.listen()).stop();
    ios.fail('recognition_fail', '1110/No speech detected');
    expect(await heard).toEqual({ kind: 'words', text: '' });
  });

  it("starts the next utterance only after a cut-off one's late callback", async () => {
    const ios = phone('ios');
    const first = await ios.listen();
    ios.iosResult('Never mind');
    const cutOff = first.stop();
    await pass(3000);
    expect((await cutOff).text).toBe('Never mind');

    const cutOffAt = Date.now();
    let startedAt;
    ios.native.startSpeech.mockImplementation((_locale, answer) => {
      startedAt = Date.now();
      answer(false);
    });
    const second = await ios.listen();
    expect(startedAt - cutOffAt).toBe(500);
    ios.iosResult('Hello', true);
    expect((await second.stop()).text).toBe('Hello');
    expect(first.onWords).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  it('insists on the device, and waits past the end of speech for the result', async () => {
    const android = phone('android');
    const turn = await android.listen(undefined, 'ja');
    expect(android.native.startSpeech).toHaveBeenCalledWith(
      'ja-JP',
      expect.objectContaining({
        ON_DEVICE: true,
        REQUEST_PERMISSIONS_AUTO: false,
      }),
      expect.any(Function),
    );
    android.emit('onSpeechPartialResults', { value: ['この'] });
    const heard = turn.stop();
    android.emit('onSpeechEnd', { error: false });
    await pass(400);
    android.emit('onSpeechResults', { value: ['この橋'] });
    expect(await heard).toEqual({ kind: 'words', text: 'この橋' });
  });

  it('says when it stops early, and keeps the words if the last result is empty', async () => {
    const android = phone('android');
    const turn = await android.listen();
    android.emit('onSpeechPartialResults', { value: ['thank you'] });
    android.emit('onSpeechEnd', { error: false });
    android.emit('onSpeechResults', { value: [] });
    await pass(0);
    expect(turn.onEnded).toHaveBeenCalledTimes(1);
    expect((await turn.stop()).text).toBe('thank you');
    expect(mockAudio.log).toEqual(['startSpeech', 'destroySpeech']);
  });

  it('gives no words for silence', async () => {
    const android = phone('android');
    const turn = await android.listen();
    android.fail('7', '7/No match');
    expect(await turn.stop()).toEqual({ kind: 'words', text: '' });
  });

  it('records before Android 12', async () => {
    const android = phone('android');
    android.native.startSpeech.mockImplementation((_locale, _options, answer) =>
      answer('on_device_unavailable'),
    );
    const turn = await android.listen(() => {});
    expect(mockAudio.log).toEqual(['destroySpeech', ...RECORDING]);

    mockAudio.onError({ message: 'The stream was disconnected' });
    expect(turn.onEnded).toHaveBeenCalled();
  });

  it('records a language whose recogniser failed in mid-utterance, and only that one', async () => {
    const android = phone('android');
    const turn = await android.listen(undefined, 'ko');
    android.fail('13', "13/Didn't understand, please try again.");
    await expect(turn.stop()).rejects.toMatchObject({ reason: 'unexpected' });

    const again = await android.listen(undefined, 'ko');
    expect(await again.stop()).toEqual({ kind: 'recording' });
    await android.listen();
    expect(mockAudio.log.at(-1)).toBe('startSpeech');
  });

  it('fails clearly, holding nothing, when the microphone is refused on both paths', async () => {
    const android = phone('android');
    mockAudio.startResult = {
      status: 'error',
      message: 'Failed to open audio stream',
    };
    await expect(
      android.listen(() => android.fail('9', '9/Insufficient permissions')),
    ).rejects.toMatchObject({ reason: 'speechUnavailable' });
    expect(mockAudio.log.at(-1)).toBe('deactivate');
    expect(mockAudio.onError).toBeNull();
  });
});
