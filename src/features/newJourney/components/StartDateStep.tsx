import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StartDatePopup } from '../../../components/popups/StartDatePopup';
import {
  lastDate,
  type CalendarDate,
  type TripDates,
} from '../../../domain/dates';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { StepButton } from './Step';

export function StartDateStep({
  trip,
  onChange,
}: {
  trip: TripDates;
  onChange: (date: CalendarDate) => void;
}) {
  const { t } = useTranslation();
  const lang = useSetting('uiLang');
  const [picking, setPicking] = useState(false);
  const format = (date: CalendarDate) => formatDate(date, 'weekdayShort', lang);

  return (
    <>
      <StepButton
        icon={Calendar}
        label={t('common.calendar.title')}
        value={format(trip.startDate)}
        detail={
          trip.days > 1
            ? t('newJourney.until', { date: format(lastDate(trip)) })
            : undefined
        }
        onPress={() => setPicking(true)}
      />
      <StartDatePopup
        visible={picking}
        trip={trip}
        onDismiss={() => setPicking(false)}
        onPick={date => {
          onChange(date);
          setPicking(false);
        }}
      />
    </>
  );
}
