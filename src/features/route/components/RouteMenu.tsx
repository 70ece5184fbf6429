import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moveStartDate } from '../../../actions/startDate';
import { useJourneyMenu } from '../../../components/journey/useJourneyMenu';
import { showMenu } from '../../../components/popups/dialogs';
import { StartDatePopup } from '../../../components/popups/StartDatePopup';
import { IconButton } from '../../../components/ui/Button';
import type { CalendarDate, TripDates } from '../../../domain/dates';
import { showToast } from '../../../hooks/toast';
import { useAction } from '../../../hooks/useAction';
import { useSetting } from '../../../hooks/useRuntime';
import { formatTripDates } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';
import { journeyTable } from '../../../storage/tables';
import { SPACE } from '../../../theme/tokens';

interface Props extends TripDates {
  journeyId: string;
  onEditStops: () => void;
}

export const RouteMenu = memo(function RouteMenu({
  journeyId,
  onEditStops,
  ...trip
}: Props) {
  const { t } = useTranslation();
  const lang = useSetting('uiLang');
  const { menuItems } = useJourneyMenu();
  const [isMoving, setMoving] = useState(false);

  const open = useAction(async ({ db }) => {
    const journey = await journeyTable.find(db, journeyId);
    if (!journey) return;
    await showMenu(joinFacts(journey.city, journey.topic), [
      {
        icon: CalendarDays,
        label: t('route.moveStartDate'),
        hint: formatTripDates(journey, lang),
        run: () => setMoving(true),
      },
      {
        icon: ListOrdered,
        label: t('route.edit.title'),
        hint: journey.routeComplete ? undefined : t('route.edit.locked'),
        disabled: !journey.routeComplete,
        run: onEditStops,
      },
      ...menuItems(journey),
    ]);
  });

  const move = useAction(async (app, startDate: CalendarDate) => {
    setMoving(false);
    if (startDate === trip.startDate) return;
    await moveStartDate(app, journeyId, startDate);
    const dates = formatTripDates({ ...trip, startDate }, lang);
    showToast(t('route.movedTo', { dates }));
  });

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        look="bare"
        label={t('common.more')}
        onPress={open}
        style={styles.button}
      />
      <StartDatePopup
        visible={isMoving}
        trip={trip}
        onPick={move}
        onDismiss={() => setMoving(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: { marginLeft: -SPACE.s, marginRight: -SPACE.m },
});
