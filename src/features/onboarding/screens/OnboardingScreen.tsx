import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { changeSettings } from '../../../actions/settings';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { LanguageRows } from '../../../components/LanguageRows';
import { RestoreRow } from '../../../components/RestoreRow';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Button } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { BRAND_SEED } from '../../../domain/cover';
import { useAction } from '../../../hooks/useAction';
import { useSetting } from '../../../hooks/useRuntime';
import { coverColor, SPACE } from '../../../theme/tokens';
import { Masthead } from '../components/Masthead';
import { ProfileChoices } from '../components/ProfileChoices';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [profile, setProfile] = useState(useSetting('profile'));
  const start = useAction(app =>
    changeSettings(app, { profile, onboarded: true }),
  );

  return (
    <ScreenFrame
      underStatusBar
      scroll={false}
      footer={<Button label={t('onboarding.start')} onPress={start} />}
    >
      <View
        style={[styles.behindStatusBar, { height: useSafeAreaInsets().top }]}
      />
      <ScrollView>
        <Masthead />
        <View style={styles.choices}>
          <ProfileChoices chosen={profile} onChoose={setProfile} />
          <Block flush>
            <LanguageRows />
          </Block>
          <Block flush>
            <RestoreRow />
          </Block>
          <View style={styles.promise}>
            <Glyph icon={ShieldCheck} size={16} color="muted" />
            <AppText variant="caption" style={styles.promiseText}>
              {t('onboarding.privacy')}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  behindStatusBar: { backgroundColor: coverColor(BRAND_SEED) },
  choices: { gap: SPACE.l, padding: SPACE.l },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  promiseText: { flexShrink: 1 },
});
