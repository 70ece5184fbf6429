import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useAction } from '../../../hooks/useAction';

const SOURCES = {
  geoNames: {
    name: 'GeoNames',
    url: 'https://www.geonames.org/about.html',
  },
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
    <LinkRow
      external

      label={name}
      labelLang="en"
      hint={t(`settings.about.credits.${source}`)}
      onPress={open}
    />
  );
}
