import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverCity } from '../../../components/journey/CoverCity';
import { CoverGround } from '../../../components/journey/CoverGround';
import { CoverLine } from '../../../components/journey/CoverLine';
import { AppText } from '../../../components/ui/AppText';
import { Touch } from '../../../components/ui/Touch';
import { citySeed, coverDots } from '../../../domain/cover';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { RADIUS, SPACE } from '../../../theme/tokens';
import type { Pair, Side } from '../sides';

function Cover({ side, stacked }: { side: Side; stacked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uiLang = useSetting('uiLang');
  const { journey, stops } = side;
  const seed = citySeed(journey);
  const visited = stops.filter(stop => stop.visited).length;

  return (
    <Touch
      onPress={() => navigation.navigate('Route', { journeyId: journey.id })}
      style={!stacked && styles.column}
    >
      <CoverGround seed={seed} style={styles.cover}>
        <View style={styles.line}>
          <CoverLine
            dots={coverDots(stops, seed)}
            seed={seed}
            width={136}
            height={62}
          />
        </View>
        <CoverCity journey={journey} cover="half" />
        <AppText variant="caption" color="onCover">
          {formatDate(journey.startDate, 'monthLong', uiLang)}
        </AppText>
        <AppText variant="caption" color="onCover">
          {t('common.stopProgress', { visited, count: stops.length })}
        </AppText>
      </CoverGround>
    </Touch>
  );
}

export function Covers({ pair: { sides, stacked } }: { pair: Pair }) {
  return (
    <View style={[styles.covers, !stacked && styles.columns]}>
      {sides.map(side => (
        <Cover key={side.journey.id} side={side} stacked={stacked} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { gap: 10 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  cover: {
    flexGrow: 1,
    padding: 14,
    paddingTop: SPACE.m,
    borderRadius: RADIUS.card,
  },
  line: { flexGrow: 1, alignItems: 'flex-end', marginBottom: SPACE.xs },
});
