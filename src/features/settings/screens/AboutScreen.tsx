import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { CoverGround } from '../../../components/journey/CoverGround';
import { CoverLine } from '../../../components/journey/CoverLine';
import { AppText } from '../../../components/ui/AppText';
import { IconLine } from '../../../components/ui/IconLine';
import { BRAND_DOTS, BRAND_SEED } from '../../../domain/cover';
import { SPACE } from '../../../theme/tokens';
import { CreditRow } from '../components/CreditRow';
import { Section, TextRow } from '../components/Section';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<TitleBar title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <CoverGround seed={BRAND_SEED} style={styles.icon}>
          <CoverLine
            dots={BRAND_DOTS}
            seed={BRAND_SEED}
            width={68}
            height={56}
          />
        </CoverGround>
        <AppText variant="display" lang="en">
          {t('common.appName')}
        </AppText>
        <AppText style={styles.centred}>{t('onboarding.tagline')}</AppText>
        <AppText variant="caption" selectable>
          {t('settings.about.version', { version })}
        </AppText>
      </View>

      <Section>
        <TextRow>
          <IconLine
            icon={Sparkles}
            color="amber"
            text={t('settings.about.caution')}
          />
        </TextRow>
      </Section>

      <Section title={t('settings.about.places')}>
        <CreditRow source="geoNames" />
        <CreditRow source="openStreetMap" />
      </Section>

      <Section title={t('settings.about.font')}>
        <CreditRow source="pretendard" />
      </Section>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.l },
  icon: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.s,
    borderRadius: 24,
  },
  centred: { textAlign: 'center' },
});
