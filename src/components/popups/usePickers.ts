import {
  LANGUAGES,
  PROFILES,
  type Language,
  type Profile,
} from '@temavia/contract';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import Microscope from 'lucide-react-native/icons/microscope';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { useRuntime, useSetting } from '../../hooks/useRuntime';
import { formatDate } from '../../i18n/formatDate';
import { joinFacts } from '../../i18n/joinFacts';
import { readJourneyHeadlines } from '../../storage/journeys';
import { choose } from './dialogs';

export const PROFILE_ICONS: Record<Profile, LucideIcon> = {
  student: GraduationCap,
  researcher: Microscope,
  creator: Palette,
  lifelong: Compass,
};

export function useProfileOptions() {
  const { t } = useTranslation();
  return PROFILES.map(profile => ({
    value: profile,
    label: t(`common.profile.${profile}.name`),
    hint: t(`common.profile.${profile}.hint`),
    icon: PROFILE_ICONS[profile],
  }));
}

/** Each picker resolves with undefined when dismissed. */
export function usePickers() {
  const { t } = useTranslation();
  const { db } = useRuntime();
  const uiLang = useSetting('uiLang');
  const profileOptions = useProfileOptions();

  return {
    pickLanguage: (title: string, selected: Language) =>
      choose({
        title,
        selected,
        options: LANGUAGES.map(lang => ({
          value: lang,
          label: LANGUAGE_NAMES[lang],
          lang,
        })),
      }),

    pickProfile: (selected: Profile) =>
      choose({
        title: t('common.learnerProfile'),
        selected,
        options: profileOptions,
      }),

    /** Null is Unfiled. */
    pickJourney: async (title: string, selected: string | null) =>
      choose<string | null>({
        title,
        selected,
        options: [
          { value: null, label: t('common.unfiled'), icon: Inbox },
          ...(await readJourneyHeadlines(db)).map(journey => ({
            value: journey.id,
            label: journey.city,
            hint: joinFacts(
              journey.topic,
              formatDate(journey.startDate, 'monthShort', uiLang),
            ),
            icon: MapPin,
          })),
        ],
      }),
  };
}
