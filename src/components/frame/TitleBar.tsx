import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Touch } from '../ui/Touch';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** A tab's own screen has a large title and no Back. */
  isTab?: boolean;
  /** Replaces going back one screen. */
  onBack?: () => unknown;
  /** The actions on the right. */
  children?: ReactNode;
}

export const BackButton = memo(function BackButton({
  onPress,
}: {
  onPress?: () => unknown;
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Touch
      aria-label={t('common.back')}
      onPress={onPress ?? goBack}
      style={styles.back}
    >
      <Glyph icon={ChevronLeft} size={26} />
    </Touch>
  );
});

export function TitleBar({ title, subtitle, isTab, onBack, children }: Props) {
  return (
    <View style={styles.bar}>
      {!isTab && <BackButton onPress={onBack} />}
      <View style={isTab ? styles.tabTitle : styles.titles}>
        <AppText
          role="heading"
          variant={isTab ? 'display' : 'title'}
          // It is large already, and shares its line with the actions.
          maxFontSizeMultiplier={isTab ? 1 : 1.3}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.s,
    minHeight: 60,
    paddingHorizontal: SPACE.l,
    paddingVertical: 6,
  },
  back: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -10,
    marginRight: -SPACE.s,
  },
  titles: { flex: 1 },
  tabTitle: { flexGrow: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
});
