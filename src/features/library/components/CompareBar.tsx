import Columns2 from 'lucide-react-native/icons/columns-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Library } from '../../../storage/library';

interface Props {
  library: Library;
  selectedIds: string[];
  onCompare: (journeyIds: [string, string]) => void;
}

/** Names the choices, which may have scrolled away, above the Compare button. */
export function CompareBar({ library, selectedIds, onCompare }: Props) {
  const { t } = useTranslation();
  const [first, second] = selectedIds.flatMap(
    id =>
      library.entries.find(({ journey }) => journey.id === id)?.journey ?? [],
  );

  function describeChoice(): string {
    if (library.journeyCount < 2) return t('library.select.needsAnother');
    if (!first) return t('library.select.none');
    if (!second) return t('library.select.one', { city: first.city });
    return joinFacts(first.city, second.city);
  }

  const choice = describeChoice();
  useAnnouncement(choice);

  return (
    <>
      <AppText variant="caption" weight="semibold" style={styles.choice}>
        {choice}
      </AppText>
      <Button
        icon={Columns2}
        label={t('compare.title')}
        disabled={!second}
        onPress={() => first && second && onCompare([first.id, second.id])}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { textAlign: 'center' } });
