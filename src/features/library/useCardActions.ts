import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resumeRoute } from '../../actions/generation';
import { useJourneyMenu } from '../../components/journey/useJourneyMenu';
import { showMenu } from '../../components/popups/dialogs';
import type { Journey } from '../../domain/entities';
import { Failure } from '../../domain/failure';
import { useAction } from '../../hooks/useAction';

/** One object for every card, which never changes, so a card renders only for its own journey. */
export function useCardActions(select: (journeyId: string) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { menuItems, confirmDelete } = useJourneyMenu();

  const remove = useAction((_, journey: Journey) => confirmDelete(journey));

  const openMenu = useAction((_, journey: Journey) =>
    showMenu(journey.city, [
      {
        label: t('library.select.this'),
        icon: Columns2,
        run: () => select(journey.id),
      },
      ...menuItems(journey),
    ]),
  );

  const resume = useAction(async (app, journeyId: string) => {
    const outcome = await resumeRoute(app, journeyId);
    // On the journey's own screen, its banner tells.
    if (!outcome.ok && outcome.failure && navigation.isFocused())
      throw new Failure(outcome.failure);
  });

  return useMemo(
    () => ({
      open: (journeyId: string) => navigation.navigate('Route', { journeyId }),
      select,
      remove,
      openMenu,
      resume,
    }),
    [navigation, select, remove, openMenu, resume],
  );
}

export type CardActions = ReturnType<typeof useCardActions>;
