import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Glyph } from '../components/ui/Glyph';
import { Touch } from '../components/ui/Touch';
import { themedStyles } from '../theme/themedStyles';
import type { TabParams } from './types';

const ICONS = { Library, Translate: Languages, Camera, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? 'blue' : 'muted';
        const open = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
          >
            <Glyph icon={ICONS[name]} size={24} color={color} />
            <AppText
              variant="label"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.block,
  },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
