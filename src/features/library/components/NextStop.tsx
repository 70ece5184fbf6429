import type { Language } from '@temavia/contract';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Rule } from '../../../components/ui/Block';
import { IconTile } from '../../../components/ui/IconTile';
import { SPACE } from '../../../theme/tokens';

interface Props {
  place: string | null;
  dayDone: boolean;
  lang: Language;
}

export function NextStop({ place, dayDone, lang }: Props) {
  const { t } = useTranslation();
  if (!place && !dayDone) return null;
  return (
    <>
      <View style={styles.row}>
        <IconTile
          icon={place ? MapPin : Check}
          tone={place ? 'blue' : 'green'}
        />
        <View style={styles.words}>
          <AppText variant="caption">
            {t(place ? 'library.nextStop' : 'common.today')}
          </AppText>
          <AppText weight="semibold" lang={place ? lang : null}>
            {place ?? t('library.dayDone')}
          </AppText>
        </View>
      </View>
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
