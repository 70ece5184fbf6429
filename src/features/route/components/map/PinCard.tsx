import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextGrowthLimit } from '../../../../components/ui/AppText';
import { Block, Rule } from '../../../../components/ui/Block';
import { Button } from '../../../../components/ui/Button';
import { Disc } from '../../../../components/ui/Disc';
import { Glyph } from '../../../../components/ui/Glyph';
import { Touch } from '../../../../components/ui/Touch';
import type { Slot } from '../../../../domain/routeOutline';
import { FLOATING, SIZE, SPACE } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';
import { slotState } from '../../slotState';
import { PlaceNames } from '../PlaceNames';
import { VisitedBox } from '../VisitedBox';

interface Props {
  slot: Slot;
  onShowInList: () => void;
}

// The card floats over the map, and the list holds the same words at any size.
const TEXT_GROWTH = 1.2;

export function PinCard({ slot, onShowInList }: Props) {
  const { t } = useTranslation();
  const { openInMaps } = useRouteScope();
  const { number, place, stop } = slot;
  return (
    <TextGrowthLimit value={TEXT_GROWTH}>
      <Block style={styles.card}>
        <Touch onPress={onShowInList} style={styles.head}>
          <Disc number={number} state={slotState(slot)} />
          <PlaceNames place={place} stop={stop} numberOfLines={2} />
          <Glyph icon={ChevronRight} size={18} color="muted" />
        </Touch>
        <Rule />
        <View style={styles.actions}>
          {stop && <VisitedBox stop={stop} />}
          <Button
            compact
            look="link"
            icon={Navigation}
            label={t('route.stop.openInMaps')}
            onPress={() => openInMaps(place)}
          />
        </View>
      </Block>
    </TextGrowthLimit>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING, gap: 0, paddingTop: 0, paddingBottom: 2 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touch,
    paddingVertical: SPACE.m,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
