import type { Language } from '@temavia/contract';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { useSetting } from '../../../hooks/useRuntime';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';

/** Stands where the next bubble will, in the language of whoever speaks next. */
export function ReplyButton({
  lang,
  onPress,
}: {
  lang: Language;
  onPress: () => unknown;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLearner = lang === useSetting('nativeLang');
  return (
    <Touch
      onPress={onPress}
      style={[styles.button, isLearner && styles.learner]}
    >
      <Glyph icon={Mic} color="blue" />
      <View style={styles.words}>
        <AppText weight="semibold" color="blue" lang={lang}>
          {t('translate.speaker.reply', { lng: lang })}
        </AppText>
        {!isLearner && (
          <AppText variant="caption">{t('translate.letThemReply')}</AppText>
        )}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.rail,
    borderRadius: RADIUS.card,
  },
  learner: { alignSelf: 'flex-end' },
  words: { flexShrink: 1 },
}));
