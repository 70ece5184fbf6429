import type { TabScreenProps } from '../../../navigation/types';
import { useCardActions } from '../useCardActions';
import { useLibrary } from '../useLibrary';
import { useSelection } from '../useSelection';
import { LibraryView } from './LibraryScreen.view';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { read, readMore } = useLibrary();
  const selection = useSelection();
  const cardActions = useCardActions(selection.toggle);

  function planJourney() {
    selection.stop();
    navigation.navigate('NewJourney');
  }

  return (
    <LibraryView
      read={read}
      selection={selection}
      cardActions={cardActions}
      onEndReached={readMore}
      onNewJourney={planJourney}
      onSearch={() => navigation.navigate('Search')}
      onCompare={journeyIds => navigation.navigate('Compare', { journeyIds })}
    />
  );
}
