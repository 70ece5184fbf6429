import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { useAction } from '../../../hooks/useAction';
import { SPACE } from '../../../theme/tokens';

const SOURCES = {
  geoNames: { name: 'GeoNames', url: 'https://www.geonames.org/about.html' },
  openStreetMap: {
    name: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  pretendard: {
    name: 'Pretendard',
    url: 'https://github.com/orioncactus/pretendard/blob/main/LICENSE',
  },
};

export function CreditRow({ source }: { source: keyof typeof SOURCES }) {
  const { t } = useTranslation();
  const { name, url } = SOURCES[source];
  const open = useAction(() => Linking.openURL(url));

  return (
    <Touch role="link" onPress={open} style={styles.row}>
      <View style={styles.words}>
        <AppText weight="semibold" lang="en">
          {name}
        </AppText>
        <AppText variant="caption">
          {t(`settings.about.credits.${source}`)}
        </AppText>
      </View>
      <Glyph icon={ExternalLink} size={18} color="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: 14,
  },
  words: { flex: 1 },
});
