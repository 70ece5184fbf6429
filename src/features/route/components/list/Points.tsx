import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { SPACE } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';

const BULLET = '•';

/** Sentences of the route, with bullets where there are several. */
export function Points({ texts }: { texts: string[] }) {
  const { lang } = useRouteScope();
  return (
    <View style={styles.points}>
      {texts.map((text, index) => (
        <View key={index} style={styles.point}>
          {texts.length > 1 && (
            <AppText aria-hidden variant="small" color="muted" lang="en">
              {BULLET}
            </AppText>
          )}
          <AppText variant="small" lang={lang} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: SPACE.xs },
  point: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
