import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecordItemMenu } from '../../../components/record/useRecordItemMenu';
import type { Journey } from '../../../domain/entities';
import { useOpenRecordItem } from '../../../hooks/useOpenRecordItem';
import { SPACE } from '../../../theme/tokens';
import type { Entry, RecordDay } from '../recordDays';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';

interface Props {
  days: RecordDay[];
  journey: Journey | null;
}

type Row = RecordDay | Entry;

const keyOf = (row: Row) => ('date' in row ? row.date : row.items[0].id);
const typeOf = (row: Row) => ('date' in row ? 'day' : row.items[0].kind);

export function RecordList({ days, journey }: Props) {
  const open = useOpenRecordItem();
  const showMenu = useRecordItemMenu();
  const rows = useMemo(
    () => days.flatMap((day): Row[] => [day, ...day.entries]),
    [days],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      // Otherwise a new entry would arrive above the top edge, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) =>
        'date' in row ? (
          <DayHeading date={row.date} trip={journey} />
        ) : (
          <EntryCard
            entry={row}
            lang={journey?.nativeLang}
            onOpen={open}
            onMenu={showMenu}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
});
