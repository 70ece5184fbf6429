import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { IconButton } from '../../../components/ui/Button';
import { PillStrip } from '../../../components/ui/PillStrip';
import type { Journey } from '../../../domain/entities';
import type { RecordItem } from '../../../domain/record';
import { joinFacts } from '../../../i18n/joinFacts';
import { EmptyRecord, type CaptureTab } from '../components/EmptyRecord';
import { RecordList } from '../components/RecordList';
import { RECORD_FILTERS, recordDays, type RecordFilter } from '../recordDays';

interface Props {
  /** Null once the journey is deleted. A null `journey` is Unfiled. */
  read: UseQueryResult<{ journey: Journey | null; items: RecordItem[] } | null>;
  filter: RecordFilter;
  onFilter: (filter: RecordFilter) => void;
  onSearch: () => void;
  onAddNote: () => void;
  onCapture: (tab: CaptureTab) => void;
}

export function RecordView({
  read,
  filter,
  onFilter,
  onSearch,
  onAddNote,
  onCapture,
}: Props) {
  const { t } = useTranslation();
  const record = read.data;
  const items = record?.items;
  const hasItems = Boolean(items?.length);
  const days = useMemo(() => recordDays(items ?? [], filter), [items, filter]);

  const header = (
    <>
      <TitleBar
        title={t('record.title')}
        subtitle={
          record
            ? joinFacts(
                record.journey?.city ?? t('common.unfiled'),
                t('common.itemCount', { count: record.items.length }),
              )
            : undefined
        }
      >
        {hasItems && (
          <IconButton
            icon={Search}
            label={t('record.search')}
            onPress={onSearch}
          />
        )}
        {record && (
          <IconButton
            look="tinted"
            icon={Plus}
            label={t('record.addNote')}
            onPress={onAddNote}
          />
        )}
      </TitleBar>
      {hasItems && (
        <PillStrip
          label={t('record.filters')}
          pills={RECORD_FILTERS.map(key => ({
            key,
            label: t(`record.filter.${key}`),
          }))}
          selected={filter}
          onSelect={onFilter}
        />
      )}
    </>
  );

  function renderBody() {
    if (!record) return <ReadFallback read={read} />;
    if (days.length > 0)
      return <RecordList key={filter} days={days} journey={record.journey} />;
    const whole = record.journey ? 'all' : 'unfiled';
    return (
      <EmptyRecord
        of={hasItems ? filter : whole}
        onAddNote={onAddNote}
        onCapture={onCapture}
      />
    );
  }

  return (
    <ScreenFrame header={header} scroll={days.length === 0}>
      {renderBody()}
    </ScreenFrame>
  );
}
