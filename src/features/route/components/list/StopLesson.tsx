import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import type { Stop } from '../../../../domain/entities';
import { useRouteScope } from '../../routeScope';
import { Points } from './Points';

export const StopLesson = memo(function StopLesson({
  activity,
  whyItMatters,
  questions,
}: Pick<Stop, 'activity' | 'whyItMatters' | 'questions'>) {
  const { t } = useTranslation();
  const { lang } = useRouteScope();
  return (
    <>
      <AppText variant="small" lang={lang}>
        {activity}
      </AppText>
      <View style={styles.part}>
        <AppText variant="label">{t('route.stop.why')}</AppText>
        <AppText variant="small" lang={lang}>
          {whyItMatters}
        </AppText>
      </View>
      <View style={styles.part}>
        <AppText variant="label">{t('route.stop.questions')}</AppText>
        <Points texts={questions} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({ part: { gap: 2 } });
