import type { PlannedPlace } from '@temavia/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';
import { Facts } from '../../../components/ui/Facts';
import type { Stop } from '../../../domain/entities';
import { useRouteScope } from '../routeScope';

interface Props extends Pick<AppTextProps, 'numberOfLines'> {
  place: PlannedPlace;
  stop: Stop | null;
  quiet?: boolean;
}

/** A stop's title over its place and local name. A stop not yet written has only the latter. */
export function PlaceNames({
  place: { name, localName },
  stop,
  quiet,
  numberOfLines,
}: Props) {
  const { t } = useTranslation();
  const { lang, localLang } = useRouteScope();

  return (
    <View style={styles.names}>
      {stop && (
        <AppText variant="strong" lang={lang} numberOfLines={numberOfLines}>
          {stop.title}
        </AppText>
      )}
      {stop?.addedByLearner ? (
        <AppText variant="caption" numberOfLines={numberOfLines}>
          {t('route.stop.own')}
        </AppText>
      ) : (
        <Facts
          facts={[
            { text: name, lang },
            {
              text: quiet || localName === name ? null : localName,
              lang: localLang,
            },
          ]}
          numberOfLines={numberOfLines}
          {...(!quiet && { weight: 'semibold', color: 'blue' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
