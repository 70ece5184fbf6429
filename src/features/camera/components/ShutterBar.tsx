import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Touch } from '../../../components/ui/Touch';
import type { RunningCamera } from '../../../device/camera';
import { useAction } from '../../../hooks/useAction';
import { themedStyles } from '../../../theme/themedStyles';
import { FLOATING, PALETTES, RADIUS, SPACE } from '../../../theme/tokens';
import { isTooLong } from '../questionLength';
import { QuestionField } from './QuestionField';

const SHUTTER_SIZE = 66;

interface Props {
  /** Null until a photo can be taken. */
  camera: RunningCamera | null;
  /** Resolves with whether a photo now holds the question. */
  onShoot: (camera: RunningCamera, question: string) => Promise<boolean>;
}

export function ShutterBar({ camera, onShoot }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const usualQuestion = t('camera.defaultQuestion');
  const [typed, setTyped] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const question = typed ?? usualQuestion;

  const shoot = useAction(async () => {
    if (!camera) return;
    setBusy(true);
    const isHeld = await onShoot(
      camera,
      question.trim() || usualQuestion,
    ).finally(() => setBusy(false));
    if (isHeld) setTyped(current => (current === typed ? null : current));
  });

  return (
    <View style={styles.bar}>
      <View style={styles.question}>
        <QuestionField
          label={t('camera.question')}
          placeholder={usualQuestion}
          value={question}
          onChangeText={setTyped}
          selectTextOnFocus={typed === null}
          enterKeyHint="done"
        />
      </View>
      <Touch
        aria-label={t('camera.shutter')}
        aria-busy={busy}
        disabled={!camera || isTooLong(question)}
        onPress={shoot}
        style={styles.ring}
      >
        <View style={styles.disc}>
          {busy && (
            <ActivityIndicator aria-hidden color={PALETTES.light.blue} />
          )}
        </View>
      </Touch>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  question: {
    ...FLOATING,
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.block,
  },
  ring: {
    ...FLOATING,
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.onCover,
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.onCover,
  },
}));
