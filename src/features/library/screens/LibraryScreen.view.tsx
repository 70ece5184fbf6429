import type { UseQueryResult } from '@tanstack/react-query';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { StatePanel } from '../../../components/frame/StatePanel';
import { TitleBar } from '../../../components/frame/TitleBar';
import { Button, IconButton } from '../../../components/ui/Button';
import { RoomGauge } from '../../../components/ui/RoomGauge';
import type { Library } from '../../../storage/library';
import { FLOATING, RADIUS, SPACE } from '../../../theme/tokens';
import { CompareBar } from '../components/CompareBar';
import { Shelf } from '../components/Shelf';
import { UnfiledRow } from '../components/UnfiledRow';
import type { CardActions } from '../useCardActions';
import type { Selection } from '../useSelection';

interface Props {
  read: UseQueryResult<Library>;
  selection: Selection;
  cardActions: CardActions;
  onEndReached: () => void;
  onNewJourney: () => void;
  onSearch: () => void;
  onCompare: (journeyIds: [string, string]) => void;
}

export function LibraryView({
  read,
  selection: { selectedIds, start, stop },
  cardActions,
  onEndReached,
  onNewJourney,
  onSearch,
  onCompare,
}: Props) {
  const { t } = useTranslation();
  const [cramped, setCramped] = useState(false);
  const library = read.data;
  const isEmpty = library?.entries.length === 0;
  const hasCards = library !== undefined && !isEmpty;
  const selecting = hasCards && selectedIds !== null;
  const newJourney = {
    icon: Plus,
    label: t('newJourney.title'),
    onPress: onNewJourney,
  };

  const header = (
    <>
      <RoomGauge onMeasure={setCramped} />
      {selecting ? (
        <TitleBar isTab title={t('library.select.title')}>
          <IconButton {...newJourney} />
          <IconButton icon={X} label={t('common.cancel')} onPress={stop} />
        </TitleBar>
      ) : (
        <TitleBar isTab title={t('common.tabs.Library')}>
          <IconButton
            icon={Search}
            label={t('library.search')}
            onPress={onSearch}
          />
          {hasCards && (
            <IconButton
              icon={Columns2}
              label={t('library.select.start')}
              onPress={start}
            />
          )}
        </TitleBar>
      )}
    </>
  );

  const footer = selecting ? (
    <CompareBar
      library={library}
      selectedIds={selectedIds}
      onCompare={onCompare}
    />
  ) : (
    // Large text would push the first button out of sight.
    isEmpty && cramped && <Button {...newJourney} />
  );

  return (
    <ScreenFrame header={header} footer={footer} scroll={!hasCards}>
      {!library && <ReadFallback read={read} />}
      {isEmpty && (
        <>
          {library.unfiledCount > 0 && (
            <UnfiledRow count={library.unfiledCount} />
          )}
          <StatePanel
            title={t('library.empty.title')}
            message={t('library.empty.message')}
          >
            {!cramped && <Button {...newJourney} />}
          </StatePanel>
        </>
      )}
      {hasCards && (
        <Shelf
          library={library}
          selectedIds={selectedIds}
          cramped={cramped}
          actions={cardActions}
          onEndReached={onEndReached}
        />
      )}
      {hasCards && !selecting && (
        <View style={styles.corner}>
          {cramped ? (
            <IconButton
              {...newJourney}
              look="filled"
              style={[styles.floating, styles.disc]}
            />
          ) : (
            <Button {...newJourney} style={[styles.floating, styles.pill]} />
          )}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACE.l, bottom: SPACE.l },
  floating: { ...FLOATING, borderRadius: RADIUS.round },
  pill: { paddingHorizontal: 20 },
  disc: { width: 56, height: 56 },
});
