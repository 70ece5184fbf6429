import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { usePalette } from '../../../../theme/themedStyles';
import { SPACE } from '../../../../theme/tokens';

/** Says that this part of the route is being written right now. */
export function Awaiting({ part }: { part: 'planningDay' | 'writingStop' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <ActivityIndicator aria-hidden color={usePalette().blue} />
      <AppText variant="caption" style={styles.label}>
        {t(`route.stream.${part}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
});
