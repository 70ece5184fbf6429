import { LIMITS } from '@temavia/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';
import type { Recording } from '../useMicrophone';

const LIMIT_MS = LIMITS.recordingSeconds * 1000;
const TICK_MS = 250;
const LATEST_CHARACTERS = 40;

const clock = (ms: number) => moment.utc(ms).format('m:ss');

function useElapsedMs(startedAt: number | null): number {
  const [elapsed, setElapsed] = useState(0);
  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(
      () => setElapsed(Date.now() - startedAt),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);
  return Math.min(elapsed, LIMIT_MS);
}

interface Props {
  recording: Recording;
  onCancel: () => void;
}

export function RecordingPanel({ recording, onCancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lang, gesture, startedAt, words } = recording;
  const elapsed = useElapsedMs(startedAt);
  const invitation = startedAt === null ? 'voice.starting' : 'speaker.speak';

  return (
    <View style={styles.panel}>
      <View style={styles.words}>
        <View role="timer" style={styles.line}>
          <View style={styles.dot} />
          <AppText variant="label" color="red" lang="en" style={styles.digits}>
            {`${clock(elapsed)} / ${clock(LIMIT_MS)}`}
          </AppText>
        </View>
        <AppText weight="semibold" lang={lang}>
          {Array.from(words).slice(-LATEST_CHARACTERS).join('') ||
            t(`translate.${invitation}`, { lng: lang })}
        </AppText>
        {gesture === 'hold' && (
          <View style={styles.slide}>
            <Glyph icon={ChevronLeft} size={16} color="muted" />
            <AppText variant="caption" style={styles.words}>
              {t('translate.voice.slide')}
            </AppText>
          </View>
        )}
      </View>
      {gesture === 'tap' && (
        <IconButton
          look="bare"
          icon={X}
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.m,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.redTint,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  slide: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACE.xs },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.red },
  digits: { fontVariant: ['tabular-nums'] },
}));
