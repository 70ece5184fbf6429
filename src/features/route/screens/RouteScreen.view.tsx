import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { routeJobKey } from '../../../actions/generation';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { Button } from '../../../components/ui/Button';
import { dayIndexOn } from '../../../domain/dates';
import { openingSpot, type RouteSpot } from '../../../domain/routeOutline';
import { useAction } from '../../../hooks/useAction';
import { useLiveJourney } from '../../../hooks/useLiveJourney';
import { useJob, useToday } from '../../../hooks/useRuntime';
import type { RouteOutline } from '../../../storage/routeOutline';
import { themedStyles } from '../../../theme/themedStyles';
import { DayTabs } from '../components/DayTabs';
import { StopEditor } from '../components/editor/StopEditor';
import { RouteList } from '../components/list/RouteList';
import { RouteMap } from '../components/map/RouteMap';
import { ResumeBanner } from '../components/ResumeBanner';
import { RouteFooter } from '../components/RouteFooter';
import { RouteMenu } from '../components/RouteMenu';
import { RouteTitle } from '../components/RouteTitle';
import { ViewToggle, type RouteViewName } from '../components/ViewToggle';
import { RouteScope, useScopeFor } from '../routeScope';
import { useArrivalAnnouncements } from '../useArrivalAnnouncements';
import { useDayScroll } from '../useDayScroll';

interface Props {
  outline: RouteOutline;
  /** The stop to open on. */
  stopId?: string;
}

export function RouteView({ outline, stopId }: Props) {
  const { journey, days } = outline;
  const trip = { startDate: journey.startDate, days: journey.days };
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const scope = useScopeFor(journey);
  const [opening] = useState(() =>
    openingSpot(days, dayIndexOn(journey, today), stopId),
  );
  const [view, setView] = useState<RouteViewName | 'editor'>('list');
  const [listDay, setListDay] = useState(opening.dayIndex);
  const [mapDay, setMapDay] = useState<number | 'all'>('all');
  const scroll = useDayScroll(days, opening, setListDay);
  const job = useJob(routeJobKey(journey.id));
  const { status } = useLiveJourney(journey);
  const isGenerating = job.running || status === 'generating';

  useArrivalAnnouncements(outline);
  usePreventRemove(view === 'editor', () => setView('list'));

  function showInList(spot: RouteSpot, animated?: boolean) {
    setView('list');
    setListDay(spot.dayIndex);
    scroll.jumpTo(spot, animated);
  }

  // The list and the map hand their day to each other.
  const switchView = useAction((_app, next: RouteViewName) => {
    if (next === view) return;
    setView(next);
    if (next === 'map') setMapDay(listDay);
    else if (mapDay !== 'all' && mapDay !== listDay)
      showInList({ dayIndex: mapDay }, false);
  });

  const selectDay = useAction((_app, day: number | 'all') => {
    if (view === 'map' || day === 'all') setMapDay(day);
    else showInList({ dayIndex: day });
  });

  const editStops = useAction(() => setView('editor'));

  const frame =
    view === 'editor'
      ? {
          header: (
            <TitleBar title={t('route.edit.title')} subtitle={journey.city} />
          ),
          footer: (
            <Button label={t('common.done')} onPress={() => setView('list')} />
          ),
        }
      : {
          header: (
            <>
              <RouteTitle outline={outline}>
                <ViewToggle view={view} onChange={switchView} />
                <RouteMenu
                  {...trip}
                  journeyId={journey.id}
                  onEditStops={editStops}
                />
              </RouteTitle>
              <DayTabs
                key={view}
                {...trip}
                offersAll={view === 'map' && journey.days > 1}
                selected={view === 'map' ? mapDay : listDay}
                onSelect={selectDay}
              />
            </>
          ),
          footer: <RouteFooter outline={outline} />,
        };

  return (
    <RouteScope value={scope}>
      <ScreenFrame scroll={false} {...frame}>
        {!journey.routeComplete && !isGenerating && (
          <ResumeBanner outline={outline} />
        )}
        <View style={styles.body}>
          <RouteList
            days={days}
            startDate={journey.startDate}
            isGenerating={isGenerating}
            unfoldedStopId={stopId}
            openingDay={opening.dayIndex}
            isCovered={view !== 'list'}
            scroll={scroll}
          />
          {view !== 'list' && (
            <View style={[StyleSheet.absoluteFill, styles.cover]}>
              {view === 'editor' ? (
                <StopEditor outline={outline} />
              ) : (
                <RouteMap
                  countryCode={journey.countryCode}
                  isGenerating={isGenerating}
                  days={days.filter(
                    day => mapDay === 'all' || day.index === mapDay,
                  )}
                  onShowList={() => switchView('list')}
                  onShowSpot={spot => showInList(spot, false)}
                />
              )}
            </View>
          )}
        </View>
      </ScreenFrame>
    </RouteScope>
  );
}

const useStyles = themedStyles(colors => ({
  body: { flex: 1 },
  cover: { backgroundColor: colors.page },
}));
