import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Block } from '../../../../components/ui/Block';
import { GhostLines } from '../../../../components/ui/GhostLines';
import type { CalendarDate } from '../../../../domain/dates';
import type { OutlineDay } from '../../../../domain/routeOutline';
import { DayTitle } from '../DayTitle';
import { Remark } from '../Remark';
import { Awaiting } from './Awaiting';
import { Points } from './Points';
import { WhenArrived } from './WhenArrived';

interface Props extends Pick<OutlineDay, 'index' | 'plan'> {
  startDate: CalendarDate;
  isAwaited: boolean;
  isEmpty: boolean;
}

export const DayHeading = memo(function DayHeading({
  plan,
  isAwaited,
  isEmpty,
  ...title
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <DayTitle {...title} theme={plan?.theme} />
      <WhenArrived
        meanwhile={
          <Block>
            <GhostLines />
            {isAwaited ? (
              <Awaiting part="planningDay" />
            ) : (
              <AppText variant="caption">{t('route.stream.missing')}</AppText>
            )}
          </Block>
        }
      >
        {plan && (
          <Block surface="tinted" style={styles.objectives}>
            <Remark icon={Target} variant="label" color="blue">
              {t('route.objectives')}
            </Remark>
            <Points texts={plan.objectives} />
          </Block>
        )}
      </WhenArrived>
      {plan && isEmpty && (
        <AppText variant="caption">{t('route.emptyDay')}</AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 10, paddingTop: 14 },
  objectives: { gap: 6 },
});
