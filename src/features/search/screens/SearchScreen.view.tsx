import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { StatePanel } from '../../../components/frame/StatePanel';
import { Button } from '../../../components/ui/Button';
import { PillStrip } from '../../../components/ui/PillStrip';
import { SEARCH_CHARACTERS } from '../../../domain/searchText';
import type { Found } from '../../../storage/search';
import { ResultList } from '../components/ResultList';
import { SearchBar } from '../components/SearchBar';
import type { useSearch } from '../useSearch';

const SCOPES = ['record', 'library'] as const;
export type Scope = (typeof SCOPES)[number];

interface Props {
  text: string;
  /** Only a search that began in a record has a scope to choose. */
  scope?: Scope;
  found: ReturnType<typeof useSearch>;
  onType: (text: string) => void;
  onScope: (scope: Scope) => void;
  onOpen: (item: Found) => void;
}

function NoResults({
  scope = 'library',
  found: { read, isTooLong },
  onScope,
}: Pick<Props, 'scope' | 'found' | 'onScope'>) {
  const { t } = useTranslation();
  if (read.isError) return <ReadFallback read={read} />;
  if (isTooLong) {
    return (
      <StatePanel
        icon={SearchX}
        tone="amber"
        title={t('search.tooLong.title')}
        message={t('search.tooLong.message', { limit: SEARCH_CHARACTERS })}
      />
    );
  }
  if (!read.data?.words.length) {
    return (
      <StatePanel
        icon={Search}
        title={t('search.start.title')}
        message={t(`search.start.${scope}`)}
      />
    );
  }
  return (
    <StatePanel
      title={t('search.none.title')}
      message={t('search.none.message')}
    >
      {scope === 'record' && (
        <Button label={t('search.widen')} onPress={() => onScope('library')} />
      )}
    </StatePanel>
  );
}

export function SearchView({
  text,
  scope,
  found,
  onType,
  onScope,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const { data, isError } = found.read;
  const results = !isError && data?.groups.length ? data : null;

  const header = (
    <>
      <SearchBar text={text} onChange={onType} />
      {scope && (
        <PillStrip
          label={t('search.scopes')}
          pills={SCOPES.map(key => ({ key, label: t(`search.scope.${key}`) }))}
          selected={scope}
          onSelect={onScope}
        />
      )}
    </>
  );

  return (
    <ScreenFrame header={header} scroll={!results}>
      {results ? (
        <ResultList
          results={results}
          onOpen={onOpen}
          onShowMore={found.showMore}
        />
      ) : (
        <NoResults scope={scope} found={found} onScope={onScope} />
      )}
    </ScreenFrame>
  );
}
