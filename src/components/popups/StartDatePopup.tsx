import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  dayIndexOn,
  type CalendarDate,
  type TripDates,
} from '../../domain/dates';
import { useSetting, useToday } from '../../hooks/useRuntime';
import {
  firstWeekday,
  formatDate,
  formatTripDates,
} from '../../i18n/formatDate';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Touch } from '../ui/Touch';
import { monthGrid, monthStart } from './monthGrid';
import { Popup } from './Popup';

interface CalendarProps {
  trip: TripDates;
  onPick: (startDate: CalendarDate) => void;
}

export function StartDatePopup({
  visible,
  onDismiss,
  trip,
  onPick,
}: CalendarProps & { visible: boolean; onDismiss: () => void }) {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(trip.startDate);
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setStartDate(trip.startDate);
  }
  return (
    <Popup
      visible={visible}
      title={t('common.calendar.title')}
      onDismiss={onDismiss}
      footer={
        <Button label={t('common.done')} onPress={() => onPick(startDate)} />
      }
    >
      <Calendar trip={{ ...trip, startDate }} onPick={setStartDate} />
    </Popup>
  );
}

function Calendar({ trip, onPick }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lang = useSetting('uiLang');
  const today = useToday();
  const [month, setMonth] = useState(monthStart(trip.startDate));
  const weeks = monthGrid(month, firstWeekday(lang));

  function renderDay(date: CalendarDate) {
    const tripDay = dayIndexOn(trip, date);
    const restingColor = monthStart(date) === month ? 'text' : 'muted';
    return (
      <Touch
        key={date}
        role="radio"
        aria-checked={tripDay === 0}
        aria-label={formatDate(date, 'weekdayLong', lang)}
        onPress={() => onPick(date)}
        style={[
          styles.cell,
          tripDay !== null && styles.inTrip,
          tripDay === 0 && styles.firstDay,
          tripDay === trip.days - 1 && styles.lastDay,
        ]}
      >
        <View
          style={[
            styles.day,
            date === today && styles.today,
            tripDay === 0 && styles.picked,
          ]}
        >
          <AppText
            lang="en"
            weight={restingColor === 'text' ? 'semibold' : 'regular'}
            color={
              tripDay === null
                ? restingColor
                : tripDay === 0
                  ? 'onAccent'
                  : 'blue'
            }
            maxFontSizeMultiplier={1.4}
          >
            {formatDate(date, 'day', 'en')}
          </AppText>
        </View>
      </Touch>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <AppText aria-live="polite" variant="strong" style={styles.centred}>
          {formatDate(month, 'monthLong', lang)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="label"
            maxFontSizeMultiplier={1.2}
            style={styles.centred}
          >
            {formatDate(date, 'weekday', lang)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('common.calendar.title')}>
        {weeks.map(week => (
          <View key={week[0]} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
      <AppText variant="caption" style={styles.summary}>
        {formatTripDates(trip, lang)}
      </AppText>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  cell: { flex: 1 },
  day: {
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  today: { borderWidth: 1, borderColor: colors.blue },
  picked: { backgroundColor: colors.blue },
  inTrip: { backgroundColor: colors.blueTint },
  firstDay: {
    borderTopLeftRadius: RADIUS.tile,
    borderBottomLeftRadius: RADIUS.tile,
  },
  lastDay: {
    borderTopRightRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
  summary: { textAlign: 'center', paddingBottom: SPACE.xs },
}));
