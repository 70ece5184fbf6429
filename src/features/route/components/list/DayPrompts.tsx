import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Block } from '../../../../components/ui/Block';
import { Touch } from '../../../../components/ui/Touch';
import type { OutlineDay } from '../../../../domain/routeOutline';
import { themedStyles } from '../../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';
import { Remark } from '../Remark';
import { RailRow } from './RailRow';

interface Props extends Pick<OutlineDay, 'prompts'> {
  dayId: string;
  isFirst: boolean;
}

export const DayPrompts = memo(function DayPrompts({
  dayId,
  prompts,
  isFirst,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lang, write } = useRouteScope();
  return (
    <RailRow marker={<View style={styles.dot} />} isFirst={isFirst} isLast>
      <View style={styles.prompts}>
        <AppText variant="label">{t('route.prompts')}</AppText>
        {prompts.map(({ prompt, answer }, index) => (
          <Touch key={index} onPress={() => write({ dayId, prompt })}>
            <Block surface="paper" style={styles.paper}>
              <AppText weight="semibold" lang={lang}>
                {prompt}
              </AppText>
              {answer === null ? (
                <Remark icon={PencilLine} weight="semibold" color="amber">
                  {t('route.writeReflection')}
                </Remark>
              ) : (
                <AppText variant="small" lang={lang} numberOfLines={3}>
                  {answer}
                </AppText>
              )}
            </Block>
          </Touch>
        ))}
      </View>
    </RailRow>
  );
});

const useStyles = themedStyles(colors => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
  },
  prompts: { gap: SPACE.s, paddingTop: 9, paddingBottom: SPACE.m },
  paper: { gap: 6 },
}));
