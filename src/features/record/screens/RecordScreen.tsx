import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { StackScreenProps } from '../../../navigation/types';
import { readRecord } from '../../../storage/record';
import { journeyTable } from '../../../storage/tables';
import type { CaptureTab } from '../components/EmptyRecord';
import type { RecordFilter } from '../recordDays';
import { RecordView } from './RecordScreen.view';

export function RecordScreen({
  navigation,
  route: {
    params: { journeyId },
  },
}: StackScreenProps<'Record'>) {
  const { transient } = useRuntime();
  const [filter, setFilter] = useState<RecordFilter>('all');

  const read = useStored(['recordScreen', journeyId], async db => {
    const [journey, items] = await Promise.all([
      journeyId ? journeyTable.find(db, journeyId) : null,
      readRecord(db, journeyId),
    ]);
    return journeyId && !journey ? null : { journey, items };
  });

  function addNote() {
    // The new note must be in view on coming back.
    if (filter !== 'notes') setFilter('all');
    navigation.navigate('Reflection', { journeyId });
  }

  function capture(screen: CaptureTab) {
    transient.setState({ filing: { journeyId } });
    navigation.popTo('Tabs', { screen });
  }

  return (
    <RecordView
      read={read}
      filter={filter}
      onFilter={setFilter}
      onSearch={() => navigation.navigate('Search', { journeyId })}
      onAddNote={addNote}
      onCapture={capture}
    />
  );
}
