import { isPinned } from '@temavia/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Block, Rule } from '../../../../components/ui/Block';
import { Glyph } from '../../../../components/ui/Glyph';
import { Touch } from '../../../../components/ui/Touch';
import type { Stop } from '../../../../domain/entities';
import type { Slot } from '../../../../domain/routeOutline';
import { SPACE } from '../../../../theme/tokens';
import { PlaceNames } from '../PlaceNames';
import { Remark } from '../Remark';
import { VisitedBox } from '../VisitedBox';
import { StopLesson } from './StopLesson';
import { StopNote } from './StopNote';
import { StopTools } from './StopTools';

interface Props extends Pick<Slot, 'place' | 'note'> {
  stop: Stop;
  startsUnfolded: boolean;
}

export function StopCard({ stop, place, note, startsUnfolded }: Props) {
  const { t } = useTranslation();
  // A tick alone folds nothing: the card would leave from under the learner's thumb.
  const [isFolded, setFolded] = useState(stop.visited && !startsUnfolded);
  if (isFolded && !stop.visited) setFolded(false);

  const names = (
    <PlaceNames
      place={place}
      stop={stop}
      quiet={isFolded}
      numberOfLines={isFolded ? 1 : undefined}
    />
  );

  return (
    <Block style={styles.card}>
      {stop.visited ? (
        <Touch
          aria-expanded={!isFolded}
          onPress={() => setFolded(!isFolded)}
          style={styles.head}
        >
          {names}
          <Glyph
            icon={isFolded ? ChevronDown : ChevronUp}
            size={18}
            color="muted"
          />
        </Touch>
      ) : (
        <View style={styles.head}>{names}</View>
      )}
      {!isFolded && (
        <View style={styles.body}>
          {!isPinned(place) && (
            <Remark icon={MapPinOff} color="amber">
              {t('route.stop.unconfirmed')}
            </Remark>
          )}
          {!stop.addedByLearner && (
            <StopLesson
              activity={stop.activity}
              whyItMatters={stop.whyItMatters}
              questions={stop.questions}
            />
          )}
          {note !== null && <StopNote stopId={stop.id} note={note} />}
          <Rule />
          <View style={styles.actions}>
            <VisitedBox stop={stop} />
            <StopTools stopId={stop.id} place={place} />
          </View>
        </View>
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: 13,
    paddingVertical: SPACE.m,
  },
  body: {
    gap: 10,
    marginTop: -SPACE.xs,
    paddingHorizontal: 13,
    paddingBottom: 10,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
