import { LIMITS } from '@temavia/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftState } from '../../../actions/reflectionDraft';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CharacterCount } from '../../../components/ui/CharacterCount';
import { showToast } from '../../../hooks/toast';
import { useAction } from '../../../hooks/useAction';
import { SPACE } from '../../../theme/tokens';

interface Props extends DraftState {
  /** Whether the entry was in the record when the editor opened. */
  wasStored: boolean;
}

export function DraftFooter({ text, savedText, failure, wasStored }: Props) {
  const { t } = useTranslation();
  const copy = useAction(async ({ services }) => {
    await services.clipboard.copy(text);
    showToast(t('reflection.copied'));
  });
  const isBlank = (text + savedText).trim() === '';

  return (
    <View style={styles.row}>
      {failure && (
        <Button
          compact
          look="link"
          icon={Copy}
          label={t('reflection.copy')}
          onPress={copy}
        />
      )}
      {isBlank && (
        <AppText variant="caption" style={styles.hint}>
          {t(wasStored ? 'reflection.removed' : 'reflection.autosaves')}
        </AppText>
      )}
      <CharacterCount
        text={text}
        limit={LIMITS.reflectionCharacters}
        style={styles.count}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
  },
  hint: { flexShrink: 1 },
  count: { flexGrow: 1, textAlign: 'right' },
});
