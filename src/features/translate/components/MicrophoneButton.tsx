import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerState } from '../useComposer';
import { RoundButton } from './RoundButton';

const HOLD_MS = 200;
/** A hold that ends this soon was a slow tap. */
const SLOW_TAP_MS = 250;
const CANCEL_DISTANCE = 80;
/** A finger that wanders off the button is still holding it. */
const ANYWHERE = 2000;

const CAPTIONS = { idle: 'hold', hold: 'release', tap: 'stop' } as const;

export function MicrophoneButton({ composer }: { composer: ComposerState }) {
  const { t } = useTranslation();
  const { recording, finish, cancel, goHandsFree } = composer.microphone;
  const pressX = useRef(0);
  const heldSince = useRef<number | null>(null);

  function letGo() {
    if (heldSince.current === null) return;
    const wasTap = Date.now() - heldSince.current < SLOW_TAP_MS;
    if (wasTap && recording?.gesture === 'hold') goHandsFree();
    else finish();
  }

  return (
    <RoundButton
      icon={recording?.gesture === 'tap' ? Square : Mic}
      color={recording ? 'red' : 'blue'}
      caption={t(`translate.voice.${CAPTIONS[recording?.gesture ?? 'idle']}`)}
      aria-label={t(
        recording ? 'translate.voice.finish' : 'translate.voice.record',
      )}
      disabled={composer.busy && !recording}
      cancelable={false}
      delayLongPress={HOLD_MS}
      pressRetentionOffset={ANYWHERE}
      onPress={() => (recording ? finish() : composer.speak('tap'))}
      onPressIn={({ nativeEvent }) => {
        pressX.current = nativeEvent.pageX;
        heldSince.current = null;
      }}
      onLongPress={() => {
        heldSince.current = Date.now();
        if (!recording) void composer.speak('hold');
      }}
      onPressMove={({ nativeEvent }) => {
        const slid = pressX.current - nativeEvent.pageX > CANCEL_DISTANCE;
        if (recording?.gesture === 'hold' && slid) cancel();
      }}
      onPressOut={letGo}
    />
  );
}
