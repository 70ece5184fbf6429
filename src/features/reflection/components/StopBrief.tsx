import type { Language } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import type { Stop } from '../../../domain/entities';
import { SPACE } from '../../../theme/tokens';

/** The place and the questions that follow a stop's title. */
export function StopBrief({ stop, lang }: { stop: Stop; lang?: Language }) {
  const { t } = useTranslation();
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
        <Block style={styles.questions}>
          <AppText variant="label">{t('route.stop.questions')}</AppText>
          {stop.questions.map((question, index) => (
            <AppText key={index} variant="small" lang={lang}>
              {question}
            </AppText>
          ))}
        </Block>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { marginTop: -10 },
  questions: { gap: 6, padding: SPACE.m },
});
