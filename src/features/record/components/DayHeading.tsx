import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import {
  dayIndexOn,
  type CalendarDate,
  type TripDates,
} from '../../../domain/dates';
import { useSetting, useToday } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';

interface Props {
  date: CalendarDate;
  /** Null for Unfiled. */
  trip: TripDates | null;
}

export function DayHeading({ date, trip }: Props) {
  const { t } = useTranslation();
  const uiLang = useSetting('uiLang');
  const today = useToday();
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  function nameOfDay() {
    if (!trip) return date === today && t('common.today');
    const index = dayIndexOn(trip, date);
    if (index !== null) return t('common.day', { number: index + 1 });
    return t(date < trip.startDate ? 'record.beforeTrip' : 'record.afterTrip');
  }

  return (
    <AppText role="heading" variant="label" style={styles.heading}>
      {joinFacts(
        nameOfDay(),
        formatDate(date, isThisYear ? 'weekdayLong' : 'full', uiLang),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 18 } });
