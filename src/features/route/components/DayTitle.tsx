import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { addDays, type CalendarDate } from '../../../domain/dates';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';
import { useRouteScope } from '../routeScope';

interface Props {
  startDate: CalendarDate;
  index: number;
  theme?: string;
}

export function DayTitle({ startDate, index, theme }: Props) {
  const { t } = useTranslation();
  const uiLang = useSetting('uiLang');
  const { lang } = useRouteScope();
  return (
    <View>
      <AppText variant="caption">
        {joinFacts(
          t('common.day', { number: index + 1 }),
          formatDate(addDays(startDate, index), 'weekdayLong', uiLang),
        )}
      </AppText>
      {theme !== undefined && (
        <AppText role="heading" variant="title" lang={lang}>
          {theme}
        </AppText>
      )}
    </View>
  );
}
