import type { Profile } from '@temavia/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileOptions } from '../../../components/popups/usePickers';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Glyph } from '../../../components/ui/Glyph';
import { IconTile } from '../../../components/ui/IconTile';
import { Touch } from '../../../components/ui/Touch';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';

interface Props {
  chosen: Profile;
  onChoose: (profile: Profile) => void;
}

export function ProfileChoices({ chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('onboarding.profileQuestion')}
      style={styles.choices}
    >
      <AppText variant="label">{t('onboarding.profileQuestion')}</AppText>
      {useProfileOptions().map(({ value, label, hint, icon }) => {
        const isChosen = value === chosen;
        return (
          <Touch
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(value)}
          >
            <Block style={[styles.choice, isChosen && styles.chosen]}>
              <IconTile icon={icon} tone={isChosen ? 'blue' : 'neutral'} />
              <View style={styles.words}>
                <AppText variant="strong">{label}</AppText>
                <AppText variant="caption">{hint}</AppText>
              </View>
              {isChosen && <Glyph icon={CircleCheck} size={22} color="blue" />}
            </Block>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  choices: { gap: SPACE.s },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: 11,
  },
  chosen: { borderWidth: 2, borderColor: colors.blue, padding: 10 },
  words: { flex: 1 },
}));
