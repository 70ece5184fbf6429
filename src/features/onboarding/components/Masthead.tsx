import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { CoverGround } from '../../../components/journey/CoverGround';
import { CoverLine } from '../../../components/journey/CoverLine';
import { AppText } from '../../../components/ui/AppText';
import { BRAND_DOTS, BRAND_SEED } from '../../../domain/cover';
import { SPACE } from '../../../theme/tokens';

export function Masthead() {
  const { t } = useTranslation();
  return (
    <CoverGround seed={BRAND_SEED} style={styles.ground}>
      <StatusBar barStyle="light-content" />
      <View style={styles.mark}>
        <CoverLine
          dots={BRAND_DOTS}
          seed={BRAND_SEED}
          width={140}
          height={86}
        />
      </View>
      <AppText
        role="heading"
        variant="poster"
        color="onCover"
        lang="en"
        maxFontSizeMultiplier={1}
      >
        {t('common.appName')}
      </AppText>
      <AppText color="onCover">{t('onboarding.tagline')}</AppText>
    </CoverGround>
  );
}

const styles = StyleSheet.create({
  ground: { padding: SPACE.l, paddingTop: SPACE.xl },
  mark: { alignSelf: 'flex-end', marginBottom: -SPACE.m },
});
