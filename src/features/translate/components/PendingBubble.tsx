import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { GhostLines } from '../../../components/ui/GhostLines';
import { learnerLanguage } from '../../../domain/conversations';
import { useSetting } from '../../../hooks/useRuntime';
import { SPACE } from '../../../theme/tokens';
import type { PendingTurn } from '../useComposer';
import { OpenBubble } from './Bubble';

interface Props {
  turn: PendingTurn;
  onCancel: () => unknown;
}

export function PendingBubble({ turn: { pair, text }, onCancel }: Props) {
  const { t } = useTranslation();
  const learnerLang = learnerLanguage(
    { sourceLang: pair.source, targetLang: pair.target },
    useSetting('nativeLang'),
  );
  return (
    <OpenBubble side={pair.source === learnerLang ? 'learner' : 'other'}>
      {text !== '' && (
        <AppText variant="caption" lang={pair.source}>
          {text}
        </AppText>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('translate.translating')}
        style={styles.ghost}
      >
        <GhostLines widths={['90%', '55%']} />
      </View>
      <Button
        compact
        look="link"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
    </OpenBubble>
  );
}

const styles = StyleSheet.create({
  ghost: { paddingTop: SPACE.xs },
  cancel: { alignSelf: 'flex-end', marginTop: -6, marginBottom: -11 },
});
