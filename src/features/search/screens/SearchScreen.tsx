import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOpenRecordItem } from '../../../hooks/useOpenRecordItem';
import type { StackScreenProps } from '../../../navigation/types';
import type { Found } from '../../../storage/search';
import { useSearch } from '../useSearch';
import { SearchView, type Scope } from './SearchScreen.view';

export function SearchScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const [scope, setScope] = useState<Scope>('record');
  const found = useSearch(text, scope === 'record' ? params : undefined);
  const openRecordItem = useOpenRecordItem();

  const open = useCallback(
    (item: Found) => {
      Keyboard.dismiss();
      if (item.kind === 'journey')
        navigation.navigate('Route', { journeyId: item.id });
      else if (item.kind === 'stop')
        navigation.navigate('Route', {
          journeyId: item.journeyId,
          stopId: item.id,
        });
      else openRecordItem(item);
    },
    [navigation, openRecordItem],
  );

  return (
    <SearchView
      text={text}
      scope={params && scope}
      found={found}
      onType={setText}
      onScope={setScope}
      onOpen={open}
    />
  );
}
