import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFiling } from '../../hooks/useFiling';
import { SIZE } from '../../theme/tokens';
import { usePickers } from '../popups/usePickers';
import { Tag } from '../ui/Tag';
import { Touch } from '../ui/Touch';

export function SavingToChip() {
  const { t } = useTranslation();
  const { journey, isKnown, fileUnder } = useFiling();
  const { pickJourney } = usePickers();

  const change = useAction(async () => {
    const picked = await pickJourney(t('common.saveTo'), journey?.id ?? null);
    if (picked !== undefined) fileUnder(picked);
  });

  return (
    isKnown && (
      <Touch onPress={change} style={styles.target}>
        <Tag
          tone="blue"
          trailingIcon={ChevronDown}
          label={t('common.savingTo', {
            name: journey?.city ?? t('common.unfiled'),
          })}
        />
      </Touch>
    )
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: SIZE.touch, justifyContent: 'center' },
});
