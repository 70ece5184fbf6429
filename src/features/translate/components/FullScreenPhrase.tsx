import { countCharacters } from '@temavia/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueuedModal } from '../../../components/popups/QueuedModal';
import { AppText, TextGrowthLimit } from '../../../components/ui/AppText';
import { Arrival } from '../../../components/ui/Arrival';
import { Button, IconButton } from '../../../components/ui/Button';
import type { Translation } from '../../../domain/entities';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';
import type { ReadAloud } from '../useReadAloud';
import { NoVoiceNotice } from './NoVoiceNotice';

interface Props {
  turn: Translation;
  readAloud: ReadAloud;
  onClose: () => void;
}

const SHORT_PHRASE_CHARACTERS = 40;
/** In the largest type, a word this long would break across lines. */
const LONG_WORD = /[a-zß-ÿœ]{11}/i;

/** A translation in type that can be read across a desk. */
export function FullScreenPhrase({ turn, readAloud, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [flipped, setFlipped] = useState(false);
  const isShort =
    countCharacters(turn.targetText) <= SHORT_PHRASE_CHARACTERS &&
    !LONG_WORD.test(turn.targetText);

  return (
    <QueuedModal label={turn.sourceText} onClose={onClose}>
      <Arrival
        style={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}
      >
        <View style={styles.bar}>
          <IconButton
            icon={RotateCw}
            look={flipped ? 'tinted' : 'quiet'}
            label={t('translate.flip')}
            onPress={() => setFlipped(!flipped)}
          />
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <AppText
            variant="poster"
            lang={turn.targetLang}
            maxFontSizeMultiplier={1.2}
            style={[isShort && styles.huge, flipped && styles.flipped]}
          >
            {turn.targetText}
          </AppText>
          {turn.reading !== '' && (
            <AppText variant="reading" color="blue" lang="en">
              {turn.reading}
            </AppText>
          )}
          <View style={styles.dash} />
          <AppText variant="reading" color="muted" lang={turn.sourceLang}>
            {turn.sourceText}
          </AppText>
        </ScrollView>
        <View style={styles.footer}>
          <TextGrowthLimit value={BAR_TEXT_GROWTH}>
            {readAloud.lacksVoice ? (
              <NoVoiceNotice />
            ) : (
              <Button {...readAloud.button} />
            )}
          </TextGrowthLimit>
        </View>
      </Arrival>
    </QueuedModal>
  );
}

const useStyles = themedStyles(colors => ({
  sheet: { flex: 1, backgroundColor: colors.block },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.l,
    padding: SPACE.xl,
  },
  huge: { fontSize: 46, lineHeight: 60 },
  flipped: { transform: [{ rotate: '180deg' }] },
  dash: { width: 40, height: 2, backgroundColor: colors.rail },
  footer: { padding: SPACE.l },
}));
