import { useNavigation } from '@react-navigation/native';
import type { PlannedPlace } from '@temavia/contract';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Journey } from '../../domain/entities';
import { localLanguage } from '../../domain/languages';
import type { ReflectionTarget } from '../../domain/record';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import type { StackScreenProps } from '../../navigation/types';

/** What every row needs of its journey. It outlasts commits, so they render no row again. */
export function useScopeFor({ city, countryCode, nativeLang }: Journey) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'Route'>['navigation']>();
  const openInMaps = useAction(({ services }, place: PlannedPlace) =>
    services.map
      .openPlace(place, { city, countryCode })
      .catch(() => showToast(t('route.stop.noMapsApp'), 'failed')),
  );

  return useMemo(
    () => ({
      lang: nativeLang,
      localLang: localLanguage(countryCode) ?? nativeLang,
      openInMaps,
      write: (target: ReflectionTarget) =>
        navigation.navigate('Reflection', target),
      askCamera: (stopId: string) =>
        navigation.popTo('Tabs', { screen: 'Camera', params: { stopId } }),
    }),
    [nativeLang, countryCode, openInMaps, navigation],
  );
}

type Scope = ReturnType<typeof useScopeFor>;

export const RouteScope = createContext<Scope | null>(null);

export function useRouteScope(): Scope {
  const scope = useContext(RouteScope);
  if (!scope) throw new Error('useRouteScope needs <RouteScope> above it');
  return scope;
}
