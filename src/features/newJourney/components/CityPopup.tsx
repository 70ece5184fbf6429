import type { City } from '@temavia/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OptionRow } from '../../../components/popups/OptionRow';
import { Popup } from '../../../components/popups/Popup';
import { AppText } from '../../../components/ui/AppText';
import { GhostLines } from '../../../components/ui/GhostLines';
import { Notice } from '../../../components/ui/Notice';
import { TextEntry } from '../../../components/ui/TextEntry';
import { whereabouts } from '../../../domain/journeyDraft';
import { SPACE } from '../../../theme/tokens';
import type { CityChoice } from '../useCityChoice';
import { CityFailure } from './CityFailure';

interface Props {
  visible: boolean;
  choice: CityChoice;
  onClose: () => void;
}

export function CityPopup({ visible, choice, onClose }: Props) {
  const { t } = useTranslation();

  function pick(city: City | null) {
    if (!city) return;
    choice.pick(city);
    onClose();
  }

  function renderResults() {
    if (choice.failure) return <CityFailure choice={choice} />;
    if (choice.isUnknown)
      return <Notice tone="neutral" title={t('newJourney.city.unknown')} />;
    if (choice.text.trim() === '')
      return <AppText variant="caption">{t('newJourney.city.hint')}</AppText>;
    if (choice.suggestions.length === 0) return <GhostLines />;
    return choice.suggestions.map((city, index) => (
      <OptionRow
        key={index}
        icon={MapPin}
        label={city.name}
        hint={whereabouts(city)}
        onPress={() => pick(city)}
      />
    ));
  }

  return (
    <Popup
      visible={visible}
      title={t('newJourney.city.label')}
      onDismiss={onClose}
      scroll={false}
    >
      <TextEntry
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        label={t('newJourney.city.search')}
        placeholder={t('newJourney.city.search')}
        value={choice.text}
        onChangeText={choice.type}
        onSubmitEditing={() => choice.resolve().then(pick)}
        style={styles.entry}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.results}
        contentContainerStyle={styles.resultsContent}
      >
        {renderResults()}
      </ScrollView>
    </Popup>
  );
}

const styles = StyleSheet.create({
  entry: { marginHorizontal: SPACE.l },
  // A steady height, so the field does not move under the learner's fingers.
  results: { height: 280 },
  resultsContent: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
