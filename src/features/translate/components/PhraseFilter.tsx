import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TextGrowthLimit } from '../../../components/ui/AppText';
import { Pill } from '../../../components/ui/Pill';
import { useJourneyHeadlines } from '../../../hooks/useFiling';
import { joinFacts } from '../../../i18n/joinFacts';
import { SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';

/** A journey's id, null for Unfiled, or undefined for every phrase. */
type Choice = string | null | undefined;

interface Props {
  selected: Choice;
  onSelect: (choice: Choice) => void;
}

export function PhraseFilter({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const { data: journeys = [] } = useJourneyHeadlines();
  const visits = new Map<string, number>();
  for (const { city } of journeys)
    visits.set(city, (visits.get(city) ?? 0) + 1);

  const choices: { id: Choice; label: string }[] = [
    { id: undefined, label: t('translate.phrases.all') },
    { id: null, label: t('common.unfiled') },
    ...journeys.map(({ id, city, topic }) => ({
      id,
      label: joinFacts(city, visits.get(city) !== 1 && topic),
    })),
  ];

  return (
    <View role="radiogroup" aria-label={t('translate.phrases.filter')}>
      <TextGrowthLimit value={BAR_TEXT_GROWTH}>
        <FlatList
          horizontal
          data={choices}
          keyExtractor={({ id }) => String(id)}
          showsHorizontalScrollIndicator={false}
          windowSize={5}
          contentContainerStyle={styles.pills}
          renderItem={({ item: { id, label } }) => (
            <Pill
              label={label}
              selected={id === selected}
              onPress={() => onSelect(id)}
            />
          )}
        />
      </TextGrowthLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { gap: 6, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
