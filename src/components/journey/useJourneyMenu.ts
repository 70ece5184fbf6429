import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { deleteJourney } from '../../actions/journeys';
import { markCompleted, reopenJourney } from '../../actions/journeyStatus';
import type { Journey } from '../../domain/entities';
import { currentStatus } from '../../domain/status';
import { showToast } from '../../hooks/toast';
import { useExportJourney } from '../../hooks/useExportJourney';
import { useRuntime } from '../../hooks/useRuntime';
import { joinFacts } from '../../i18n/joinFacts';
import {
  readJourneyOverview,
  type JourneyOverview,
} from '../../storage/journeyOverview';
import { confirm, type MenuItem } from '../popups/dialogs';

function whatDeletingDoes(
  { journey, record, report }: JourneyOverview,
  t: TFunction,
): string {
  const { notes, photos, translations } = record;
  const losses = [
    t('library.remove.goes'),
    t('library.remove.route'),
    notes > 0 && t('library.remove.notes', { count: notes }),
    photos > 0 && t('library.holds.photos', { count: photos }),
    report && t('library.remove.report'),
  ];
  return [
    joinFacts(journey.city, journey.topic),
    losses.filter(Boolean).join('\n• '),
    translations > 0 && t('library.remove.moves', { count: translations }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** What can be done with a whole journey. Call both from inside `useAction`. */
export function useJourneyMenu() {
  const { t } = useTranslation();
  const app = useRuntime();
  const exportJourney = useExportJourney();

  /** Asks, deletes, and says whether the journey is gone. */
  async function confirmDelete({ id }: Journey): Promise<boolean> {
    const overview = await readJourneyOverview(app.db, id);
    if (!overview) return true;
    const confirmed = await confirm({
      title: t('library.remove.title'),
      message: whatDeletingDoes(overview, t),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return false;
    await deleteJourney(app, id);
    showToast(t('library.remove.done'));
    return true;
  }

  function menuItems(journey: Journey, onDeleted?: () => void): MenuItem[] {
    return [
      currentStatus(journey, app.today.getState()) === 'completed'
        ? {
            label: t('library.reopen'),
            icon: RotateCcw,
            run: () => reopenJourney(app, journey.id),
          }
        : {
            label: t('library.markCompleted'),
            icon: CircleCheck,
            run: () => markCompleted(app, journey.id),
          },
      {
        label: t('report.export'),
        icon: Share,
        run: () => exportJourney(journey.id),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        destructive: true,
        async run() {
          if (await confirmDelete(journey)) onDeleted?.();
        },
      },
    ];
  }

  return { menuItems, confirmDelete };
}
