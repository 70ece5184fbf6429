import Speech from '@mhpdev/react-native-speech';
import { DeviceEventEmitter, Platform } from 'react-native';
import { nativeSpeechOutput } from '../speechOutput';

jest.mock('@mhpdev/react-native-speech', () => {
  const on = name => listener =>
    require('react-native').DeviceEventEmitter.addListener(name, listener);
  return {
    getAvailableVoices: jest.fn(),
    speak: jest.fn(async text => `id of ${text}`),
    stop: jest.fn(async () => {}),
    onFinish: on('finish'),
    onStopped: on('stopped'),
    onError: on('error'),
  };
});

const settle = () => new Promise(resolve => setTimeout(resolve));
const emit = (name, text) =>
  DeviceEventEmitter.emit(name, { id: `id of ${text}` });

function phoneWith(os, voices: Record<string, string>) {
  jest.clearAllMocks();
  Platform.OS = os;
  Speech.getAvailableVoices.mockResolvedValue(
    Object.entries(voices).map(([name, language]) => ({
      name,
      identifier: name,
      language,
    })),
  );
}

it('names a listed voice on Android, and no Cantonese one for Chinese', async () => {
  phoneWith('android', {
    'yue-hk-x-jar-local': 'zh-HK',
    'cmn-tw-x-ctc-local': 'zh-TW',
  });
  const spoken = nativeSpeechOutput.speak('您好', 'zh');
  await settle();
  emit('finish', '您好');
  expect(await spoken).toBe('ended');
  expect(Speech.speak).toHaveBeenCalledWith('您好', {
    language: 'zh-TW',
    voice: 'cmn-tw-x-ctc-local',
    ducking: true,
  });
});

it("says so, rather than read in another language's voice", async () => {
  phoneWith('android', { 'kok-in-x-kok-local': 'kok-IN' });
  expect(await nativeSpeechOutput.speak('안녕하세요', 'ko')).toBe('noVoice');
  await nativeSpeechOutput.stop();
  expect(Speech.speak).not.toHaveBeenCalled();
  expect(Speech.stop).not.toHaveBeenCalled();
});

it("replaces one reading with the next, and ignores the first one's late event", async () => {
  phoneWith('ios', { Zarvox: 'en-US', Samantha: 'en-US' });
  const first = nativeSpeechOutput.speak('Hello', 'en');
  await settle();
  const second = nativeSpeechOutput.speak('Thanks', 'en');
  expect(await first).toBe('ended');
  await settle();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(Speech.speak).toHaveBeenLastCalledWith('Thanks', {
    language: 'en-US',
    ducking: true,
  });

  emit('stopped', 'Hello');
  await settle();
  emit('error', 'Thanks');
  await expect(second).rejects.toThrow('speech engine');
  expect(DeviceEventEmitter.listenerCount('finish')).toBe(0);
});
