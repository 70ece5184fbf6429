import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TabStrip } from '../../../components/ui/TabStrip';
import { addDays, type TripDates } from '../../../domain/dates';
import { useSetting, useToday } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';

interface Props extends TripDates {
  offersAll: boolean;
  selected: number | 'all';
  onSelect: (day: number | 'all') => void;
}

export const DayTabs = memo(function DayTabs({
  startDate,
  days,
  offersAll,
  ...strip
}: Props) {
  const { t } = useTranslation();
  const lang = useSetting('uiLang');
  const today = useToday();

  const tabs = Array.from({ length: days }, (_, index) => {
    const date = addDays(startDate, index);
    return {
      key: index,
      label: joinFacts(
        t('common.day', { number: index + 1 }),
        date === today ? t('common.today') : formatDate(date, 'weekday', lang),
      ),
    };
  });

  return (
    <TabStrip<Props['selected']>
      {...strip}
      tabs={
        offersAll ? [{ key: 'all', label: t('route.allDays') }, ...tabs] : tabs
      }
    />
  );
});
