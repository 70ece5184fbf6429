import { textUpTo } from '@temavia/contract';
import { useCallback, useState } from 'react';
import { SEARCH_CHARACTERS } from '../../domain/searchText';
import { useStored } from '../../hooks/useStored';
import {
  search,
  type FoundKind,
  type SearchRequest,
} from '../../storage/search';

const querySchema = textUpTo(SEARCH_CHARACTERS);

export function useSearch(text: string, within: SearchRequest['within']) {
  const { data: query = '', success } = querySchema.safeParse(text);
  const [asked, setAsked] = useState<SearchRequest>({ query });
  const read = useStored(
    ['search', asked, within],
    db => search(db, { ...asked, within }),
    { keepWhileKeyChanges: true },
  );

  // A keystroke searches at once. Those that fall during a search share the next one.
  if (query !== asked.query && !read.isFetching) setAsked({ query });

  const showMore = useCallback(
    (kind: FoundKind) =>
      setAsked(({ extraPages, ...rest }) => ({
        ...rest,
        extraPages: { ...extraPages, [kind]: (extraPages?.[kind] ?? 0) + 1 },
      })),
    [],
  );

  return { read, isTooLong: !success, showMore };
}
