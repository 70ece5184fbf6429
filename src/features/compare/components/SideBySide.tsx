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

function NameTag({ side: { name, journey } }: { side: Side }) {
  const backgroundColor = coverColor(citySeed(journey));
  return (
    <View style={[useStyles().nameTag, { backgroundColor }]}>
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
      {stacked && <NameTag side={side} />}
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
  nameTag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
  },
}));
