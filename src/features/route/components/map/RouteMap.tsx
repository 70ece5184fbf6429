import { isPinned } from '@temavia/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { MapPin } from '../../../../device/map';
import type { Journey } from '../../../../domain/entities';
import {
  findSpot,
  type OutlineDay,
  type RouteSpot,
  type Slot,
} from '../../../../domain/routeOutline';
import { useOnline, useRuntime } from '../../../../hooks/useRuntime';
import { themedStyles } from '../../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../../theme/tokens';
import { slotState } from '../../slotState';
import { Remark } from '../Remark';
import { MapAbsent } from './MapAbsent';
import { PinCard } from './PinCard';
import { PinDisc } from './PinDisc';

interface Props extends Pick<Journey, 'countryCode'> {
  /** The days that the filter lets through. */
  days: OutlineDay[];
  isGenerating: boolean;
  onShowList: () => void;
  onShowSpot: (spot: RouteSpot) => void;
}

export function RouteMap({
  countryCode,
  days,
  isGenerating,
  onShowList,
  onShowSpot,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { Canvas } = useRuntime().services.map;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [insets, setInsets] = useState({ top: 0, bottom: 0 });
  const [selectedNumber, select] = useState<number>();

  const slots = days.flatMap(day => day.slots);
  const pinned = slots.filter(slot => isPinned(slot.place));
  const unpinnedCount = slots.length - pinned.length;
  const selected =
    pinned.find(slot => slot.number === selectedNumber) ??
    pinned.find(slot => !slot.stop?.visited) ??
    pinned[0];
  // The map opens on the next stop, and stays there when that is ticked.
  if (selected && selected.number !== selectedNumber) select(selected.number);

  if (!Canvas) return <MapAbsent reason="noKey" onShowList={onShowList} />;
  if (!selected) {
    const isWaiting = isGenerating && days.some(day => !day.plan);
    return (
      <MapAbsent
        reason={isWaiting ? 'waiting' : 'noPins'}
        onShowList={onShowList}
      />
    );
  }

  function pinOf(slot: Slot): MapPin[] {
    const { number, place } = slot;
    if (!isPinned(place)) return [];
    const { name, lat, lon } = place;
    const label = t('route.stop.numbered', { number, name });
    return [
      {
        number,
        lat,
        lon,
        label,
        state: slotState(slot),
        selected: slot === selected,
      },
    ];
  }

  function showSelected() {
    const spot = findSpot(days, slot => slot === selected);
    if (spot) onShowSpot(spot);
  }

  // An inset only grows, so the map stays still as cards of different heights come and go.
  const coverEdge =
    (edge: keyof typeof insets) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setInsets(known => ({
        ...known,
        [edge]: Math.max(known[edge], layout.height),
      }));

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.map}
    >
      {size.height > 0 && (
        <Canvas
          trails={days.map(day => day.slots.flatMap(pinOf))}
          countryCode={countryCode}
          size={size}
          insets={insets}
          Pin={PinDisc}
          onSelect={select}
        />
      )}
      <View onLayout={coverEdge('top')} style={[styles.edge, styles.top]}>
        {!online && (
          <Remark
            icon={WifiOff}
            color="amber"
            maxFontSizeMultiplier={1.2}
            style={[styles.chip, styles.offline]}
          >
            {t('route.map.offline')}
          </Remark>
        )}
        {unpinnedCount > 0 && (
          <Remark
            icon={MapPinOff}
            maxFontSizeMultiplier={1.2}
            style={styles.chip}
          >
            {t('route.map.unpinned', { count: unpinnedCount })}
          </Remark>
        )}
      </View>
      <View onLayout={coverEdge('bottom')} style={[styles.edge, styles.bottom]}>
        <PinCard slot={selected} onShowInList={showSelected} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  map: { flex: 1 },
  edge: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    pointerEvents: 'box-none',
  },
  top: { top: 0, alignItems: 'flex-start', gap: 6, paddingTop: SPACE.m },
  bottom: { bottom: 0, paddingBottom: SPACE.m },
  chip: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.block,
  },
  offline: {
    borderColor: colors.paperBorder,
    backgroundColor: colors.amberTint,
  },
}));
