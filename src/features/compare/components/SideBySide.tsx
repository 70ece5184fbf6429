import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { citySeed } from '../../../domain/cover';
import { themedStyles } from '../../../theme/themedStyles';
import { coverColor, RADIUS, SPACE } from '../../../theme/tokens';
import type { Pair, Side } from '../sides';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Block role="region" aria-label={title}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Block>
  );
}

/** Says whose cell it is. A phone's screen reader passes over the name of a group. */
function SideMark({
  side: { name, journey },
  stacked,
}: {
  side: Side;
  stacked: boolean;
}) {
  const styles = useStyles();
  const backgroundColor = coverColor(citySeed(journey));
  if (!stacked)
    return (
      <View
        accessible
        role="img"
        aria-label={name}
        style={[styles.dash, { backgroundColor }]}
      />
    );
  return (
    <View style={[styles.nameTag, { backgroundColor }]}>
      <AppText variant="label" color="onCover" lang={journey.nativeLang}>
        {name}
      </AppText>
    </View>
  );
}

interface Props {
  pair: Pair;
  children: (side: Side) => ReactNode;
}

export function SideBySide({ pair: { sides, stacked }, children }: Props) {
  const styles = useStyles();
  const cell = (side: Side) => (
    <View
      role="group"
      aria-label={side.name}
      style={[styles.cell, !stacked && styles.column]}
    >
      <SideMark side={side} stacked={stacked} />
      {children(side)}
    </View>
  );
  return (
    <View style={stacked ? styles.stack : styles.columns}>
      {cell(sides[0])}
      <View style={styles.divider} />
      {cell(sides[1])}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  columns: { flexDirection: 'row', gap: 10 },
  stack: { gap: SPACE.m },
  cell: { gap: SPACE.s },
  column: { flex: 1 },
  divider: { flexBasis: 1, backgroundColor: colors.border },
  dash: { width: SPACE.xl, height: 4, borderRadius: RADIUS.round },
  nameTag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
  },
}));
