import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import type { Journey } from '../../../domain/entities';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Found, FoundKind, SearchResults } from '../../../storage/search';
import { SPACE } from '../../../theme/tokens';
import { ResultCard } from './ResultCard';

interface Props {
  results: SearchResults;
  onOpen: (item: Found) => void;
  onShowMore: (kind: FoundKind) => void;
}

type Row = { key: string } & (
  | { type: 'heading' | 'more'; kind: FoundKind }
  | { type: 'result'; item: Found; journey?: Journey }
);

const ROWS_IN_VIEW = 9;

/** Keyed by place, so that the next keystroke changes the cards' text and builds no new ones. */
function toRows({ groups, journeys }: SearchResults): Row[] {
  const journeyOf = (item: Found) =>
    item.kind === 'journey'
      ? item
      : journeys.find(journey => journey.id === item.journeyId);
  return groups.flatMap(({ kind, found, hasMore }): Row[] => [
    { key: kind, type: 'heading', kind },
    ...found.map((item, index): Row => ({
      key: `${kind} ${index}`,
      type: 'result',
      item,
      journey: journeyOf(item),
    })),
    ...(hasMore ? [{ key: `${kind} more`, type: 'more', kind } as const] : []),
  ]);
}

export const ResultList = memo(function ResultList({
  results,
  onOpen,
  onShowMore,
}: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Row>>(null);
  const rows = useMemo(() => toRows(results), [results]);
  const { words } = results;

  const count = rows.filter(row => row.type === 'result').length;
  useAnnouncement(t('search.shown', { count }));

  const sought = words.join(' ');
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [sought],
  );

  function renderRow({ item: row }: { item: Row }) {
    if (row.type === 'result') {
      const { item, journey } = row;
      return <ResultCard {...{ item, journey, words, onOpen }} />;
    }
    const group = t(`search.group.${row.kind}`);
    return row.type === 'heading' ? (
      <AppText role="heading" variant="label" style={styles.heading}>
        {group}
      </AppText>
    ) : (
      <Button
        compact
        look="link"
        icon={ChevronDown}
        label={t('search.showMore')}
        aria-label={joinFacts(t('search.showMore'), group)}
        onPress={() => onShowMore(row.kind)}
      />
    );
  }

  return (
    // FlatList draws the first rows in one pass, where FlashList measures its way through several.
    <FlatList
      ref={list}
      data={rows}
      initialNumToRender={ROWS_IN_VIEW}
      windowSize={3}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  heading: { paddingTop: SPACE.l },
});
