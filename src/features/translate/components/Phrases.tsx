import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { StatePanel } from '../../../components/frame/StatePanel';
import { Block } from '../../../components/ui/Block';
import { Button } from '../../../components/ui/Button';
import { useStored } from '../../../hooks/useStored';
import { readPhrases } from '../../../storage/translations';
import { SPACE } from '../../../theme/tokens';
import { useTurnMenu } from '../useTurnMenu';
import { PhraseFilter } from './PhraseFilter';
import { TurnDetails, type TurnDetailsProps } from './TurnDetails';

const PAGE_SIZE = 40;

const PhraseCard = memo(function PhraseCard(props: TurnDetailsProps) {
  return (
    <Block style={styles.card}>
      {/* Keyed, so that a recycled card keeps no other phrase's state. */}
      <TurnDetails key={props.turn.id} {...props} />
    </Block>
  );
});

export function Phrases({ onTranslate }: { onTranslate: () => void }) {
  const { t } = useTranslation();
  const showTurnMenu = useTurnMenu();
  const [query, setQuery] = useState<Parameters<typeof readPhrases>[1]>({
    limit: PAGE_SIZE,
  });
  const read = useStored(['phrases', query], db => readPhrases(db, query), {
    keepWhileKeyChanges: true,
  });
  const phrases = read.data;
  const filterBy = (journeyId?: string | null) =>
    setQuery({ journeyId, limit: PAGE_SIZE });
  const isFiltered = query.journeyId !== undefined;

  return (
    <>
      <PhraseFilter selected={query.journeyId} onSelect={filterBy} />
      {phrases?.length ? (
        <FlashList
          key={String(query.journeyId)}
          data={phrases}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PhraseCard turn={item} onMore={showTurnMenu} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => {
            if (phrases.length === query.limit)
              setQuery({ ...query, limit: query.limit * 2 });
          }}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.content, styles.fill]}
        >
          {phrases ? (
            <StatePanel
              title={t(`translate.phrases.${isFiltered ? 'noneHere' : 'none'}`)}
              message={t('translate.phrases.hint')}
            >
              <Button
                label={t(
                  `translate.phrases.${isFiltered ? 'showAll' : 'start'}`,
                )}
                onPress={isFiltered ? filterBy : onTranslate}
              />
            </StatePanel>
          ) : (
            <ReadFallback read={read} />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l },
  fill: { flexGrow: 1 },
  card: { marginBottom: SPACE.m },
});
