import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { whereabouts } from '../../../domain/journeyDraft';
import type { CityChoice } from '../useCityChoice';
import { CityPopup } from './CityPopup';
import { StepButton, StepError } from './Step';

function cityProblem(choice: CityChoice, submitted: boolean) {
  if (choice.city || choice.failure) return null;
  if (choice.isUnknown) return 'unknown';
  if (choice.text.trim() === '') return submitted ? 'missing' : null;
  return choice.suggestions.length > 0 ? 'unconfirmed' : null;
}

export function CityStep({
  choice,
  submitted,
}: {
  choice: CityChoice;
  submitted: boolean;
}) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const { city } = choice;
  const name = city?.name ?? choice.text.trim();
  const detail =
    city && (city.region === name ? city.country : whereabouts(city));
  const problem = searching ? null : cityProblem(choice, submitted);

  return (
    <>
      <StepButton
        icon={MapPin}
        label={t('newJourney.city.label')}
        value={name || t('newJourney.city.placeholder')}
        isPlaceholder={!name}
        detail={detail ?? undefined}
        onPress={() => setSearching(true)}
      />
      {problem && <StepError message={t(`newJourney.city.${problem}`)} />}
      <CityPopup
        visible={searching}
        choice={choice}
        onClose={() => setSearching(false)}
      />
    </>
  );
}
