import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS } from '../../../theme/tokens';

const VIEWS = [
  { name: 'list', icon: List },
  { name: 'map', icon: MapIcon },
] as const;

export type RouteViewName = (typeof VIEWS)[number]['name'];

interface Props {
  view: RouteViewName;
  onChange: (view: RouteViewName) => void;
}

export const ViewToggle = memo(function ViewToggle({ view, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('route.view.label')}
      style={styles.toggle}
    >
      {VIEWS.map(({ name, icon }) => (
        <IconButton
          key={name}
          role="radio"
          aria-checked={name === view}
          icon={icon}
          label={t(`route.view.${name}`)}
          look={name === view ? 'tinted' : 'bare'}
          onPress={() => onChange(name)}
          style={name === view && styles.selected}
        />
      ))}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  toggle: {
    flexDirection: 'row',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  selected: { borderWidth: 1, borderColor: colors.blueBorder },
}));
