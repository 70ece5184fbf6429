import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Block } from '../../../../components/ui/Block';
import { Touch } from '../../../../components/ui/Touch';
import { RADIUS } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';

export function StopNote({ stopId, note }: { stopId: string; note: string }) {
  const { t } = useTranslation();
  const { lang, write } = useRouteScope();
  return (
    <Touch onPress={() => write({ stopId })}>
      <Block surface="paper" style={styles.note}>
        <AppText variant="label">{t('route.stop.note')}</AppText>
        <AppText variant="small" lang={lang} numberOfLines={3}>
          {note}
        </AppText>
      </Block>
    </Touch>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, padding: 10, borderRadius: RADIUS.tile },
});
