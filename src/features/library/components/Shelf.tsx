import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useToday } from '../../../hooks/useRuntime';
import type { Library } from '../../../storage/library';
import { SPACE } from '../../../theme/tokens';
import { shelfRows, type ShelfRow } from '../shelf';
import type { CardActions } from '../useCardActions';
import { JourneyCard } from './JourneyCard';
import { UnfiledRow } from './UnfiledRow';

interface Props {
  library: Library;
  selectedIds: string[] | null;
  cramped: boolean;
  actions: CardActions;
  onEndReached: () => void;
}

// Holding the first visible card in place would hide a new journey above it.
const UNANCHORED = { disabled: true };
const CLEAR_OF_FLOATING_BUTTON = 76;

export function Shelf({
  library,
  selectedIds,
  cramped,
  actions,
  onEndReached,
}: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useMemo(() => shelfRows(library, today), [library, today]);
  const list = useRef<FlashListRef<ShelfRow>>(null);
  useScrollToTop(list);

  function contentOf(row: ShelfRow) {
    switch (row.kind) {
      case 'journey':
        return (
          <JourneyCard
            entry={row.entry}
            selected={selectedIds?.includes(row.entry.journey.id)}
            cramped={cramped}
            actions={actions}
          />
        );
      case 'unfiled':
        return <UnfiledRow count={row.count} disabled={selectedIds !== null} />;
      case 'year':
        return (
          <AppText
            role="heading"
            variant="caption"
            weight="bold"
            style={styles.year}
          >
            {t('library.year', { year: row.year })}
          </AppText>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => (
        <View style={styles.row}>{contentOf(item)}</View>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.l, paddingBottom: CLEAR_OF_FLOATING_BUTTON },
  row: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  year: { marginTop: SPACE.xs, marginBottom: -SPACE.xs, marginLeft: 2 },
});
