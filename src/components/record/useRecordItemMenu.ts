import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { deleteRecordItems, moveRecordItems } from '../../actions/recordItems';
import type { RecordItem } from '../../domain/record';
import { isMovable, recordItemType } from '../../domain/recordItemType';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { readQuestionsAbout } from '../../storage/photoQuestions';
import { journeyTable } from '../../storage/tables';
import { confirm, showMenu, type MenuItem } from '../popups/dialogs';
import { usePickers } from '../popups/usePickers';

/**
 * Offers Move and Delete for one item, a conversation's turns or a photo's questions.
 * It resolves once the choice is carried out or dropped, and tells of a failure itself.
 */
export function useRecordItemMenu(): (items: RecordItem[]) => Promise<void> {
  const { t } = useTranslation();
  const app = useRuntime();
  const { pickJourney } = usePickers();

  async function move(items: RecordItem[], from: string | null) {
    const journeyId = await pickJourney(t('record.moveTo'), from);
    if (journeyId === undefined || journeyId === from) return;
    const journey = journeyId
      ? await journeyTable.find(app.db, journeyId)
      : null;
    await moveRecordItems(app, items, journeyId);
    showToast(
      t('record.moved', { name: journey?.city ?? t('common.unfiled') }),
    );
  }

  async function whatGoes(first: RecordItem, count: number) {
    if (first.kind !== 'photo')
      return first.kind === 'reflection'
        ? t('record.deleting.text')
        : t('record.deleting.translations', { count });
    const questions = await readQuestionsAbout(app.db, first.imagePath);
    return questions.length > count
      ? t('record.deleting.questionOnly')
      : t('record.deleting.photo', { count });
  }

  async function remove(items: RecordItem[], first: RecordItem) {
    const confirmed = await confirm({
      title: t(`record.deleteTitle.${recordItemType(first, items.length)}`),
      message: await whatGoes(first, items.length),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteRecordItems(app, items);
    showToast(t('record.deleted'));
  }

  return useAction(async (_app, items: RecordItem[]) => {
    const [first] = items;
    if (!first) return;
    const moving: MenuItem = {
      label: t('record.move'),
      icon: FolderInput,
      run: () => move(items, first.journeyId),
    };
    const deleting: MenuItem = {
      label: t('common.delete'),
      icon: Trash,
      destructive: true,
      run: () => remove(items, first),
    };
    await showMenu(
      t(`record.type.${recordItemType(first, items.length)}`),
      items.every(isMovable) ? [moving, deleting] : [deleting],
    );
  });
}
