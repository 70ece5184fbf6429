import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerState } from '../useComposer';
import { RoundButton } from './RoundButton';

const HOLD_MS = 200;
const CANCEL_DISTANCE = 80;
/** A finger that wanders off the button is still holding it. */
const ANYWHERE = 2000;

const CAPTIONS = { idle: 'hold', hold: 'release', tap: 'stop' } as const;

export function MicrophoneButton({ composer }: { composer: ComposerState }) {
  const { t } = useTranslation();
  const { recording, finish, cancel } = composer.microphone;
  const pressX = useRef(0);
  const isHeld = useRef(false);

  return (
    <RoundButton
      icon={recording?.gesture === 'tap' ? Square : Mic}
      color={recording ? 'red' : 'blue'}
      caption={t(`translate.voice.${CAPTIONS[recording?.gesture ?? 'idle']}`)}
      aria-label={t(
        recording ? 'translate.voice.finish' : 'translate.voice.record',
      )}
      cancelable={false}
      delayLongPress={HOLD_MS}
      pressRetentionOffset={ANYWHERE}
      onPress={() => (recording ? finish() : composer.speak('tap'))}
      onPressIn={({ nativeEvent }) => (pressX.current = nativeEvent.pageX)}
      onLongPress={() => {
        isHeld.current = true;
        if (!recording) void composer.speak('hold');
      }}
      onPressMove={({ nativeEvent }) => {
        const slid = pressX.current - nativeEvent.pageX > CANCEL_DISTANCE;
        if (isHeld.current && slid) cancel();
      }}
      onPressOut={() => {
        if (isHeld.current) finish();
        isHeld.current = false;
      }}
    />
  );
}
