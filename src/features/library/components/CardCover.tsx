import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverCity } from '../../../components/journey/CoverCity';
import { CoverGround } from '../../../components/journey/CoverGround';
import { CoverLine } from '../../../components/journey/CoverLine';
import { AppText } from '../../../components/ui/AppText';
import { citySeed, coverDots } from '../../../domain/cover';
import type { LibraryEntry } from '../../../domain/library';
import { SPACE } from '../../../theme/tokens';

interface Props {
  entry: LibraryEntry;
  /** Today's journey has the taller cover. */
  leading: boolean;
  cramped: boolean;
}

export const CardCover = memo(function CardCover({
  entry: { journey, stops },
  leading,
  cramped,
}: Props) {
  const seed = citySeed(journey);
  return (
    <CoverGround seed={seed} style={[styles.cover, !cramped && styles.inRow]}>
      <View style={[styles.words, !cramped && styles.besideLine]}>
        <CoverCity journey={journey} cover="card" />
        <AppText
          variant="small"
          weight="semibold"
          color="onCover"
          lang={journey.nativeLang}
        >
          {journey.topic}
        </AppText>
      </View>
      <View style={cramped ? styles.lineAbove : styles.lineBeside}>
        <CoverLine
          dots={coverDots(stops, seed)}
          seed={seed}
          width={132}
          height={leading ? 96 : 66}
        />
      </View>
    </CoverGround>
  );
});

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'column-reverse',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  inRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  words: { paddingBottom: 2 },
  besideLine: { flex: 1 },
  lineBeside: { maxWidth: '40%', alignSelf: 'center' },
  lineAbove: { alignSelf: 'flex-end' },
});
