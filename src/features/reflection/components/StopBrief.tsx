import type { Language } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import type { Stop } from '../../../domain/entities';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';

/** The place and the questions that follow a stop's title. */
export function StopBrief({ stop, lang }: { stop: Stop; lang?: Language }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {stop.placeName !== stop.title && (
        <AppText
          variant="small"
          weight="semibold"
          color="blue"
          lang={lang}
          style={styles.place}
        >
          {stop.placeName}
        </AppText>
      )}
      {stop.questions.length > 0 && (
        <View style={styles.questions}>
          <AppText variant="label">{t('reflection.questions')}</AppText>
          {stop.questions.map((question, index) => (
            <View key={index} style={styles.question}>
              <AppText variant="small" lang={lang}>
                {question}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  place: { marginTop: -10 },
  questions: { gap: 6 },
  question: {
    paddingLeft: SPACE.s,
    borderLeftWidth: 2,
    borderColor: colors.gold,
  },
}));
