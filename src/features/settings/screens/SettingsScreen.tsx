import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { readStorageUsed } from '../../../actions/storageUsed';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { LanguageRows } from '../../../components/LanguageRows';
import { RestoreRow } from '../../../components/RestoreRow';
import { IconLine } from '../../../components/ui/IconLine';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { TabScreenProps } from '../../../navigation/types';
import { BackupRow } from '../components/BackupRow';
import { EraseRow } from '../components/EraseRow';
import { ProfileRow } from '../components/ProfileRow';
import { Section, TextRow } from '../components/Section';
import { StorageMeter } from '../components/StorageMeter';

const PROMISES = ['noAccounts', 'onDevice', 'onlyWhenAsked'] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const app = useRuntime();
  const storage = useStored(['storageUsed'], () => readStorageUsed(app));

  return (
    <ScreenFrame header={<TitleBar isTab title={t('common.tabs.Settings')} />}>
      <Section title={t('settings.sections.learning')}>
        <LanguageRows />
        <ProfileRow />
      </Section>

      <Section title={t('settings.sections.data')}>
        <StorageMeter read={storage} />
        <BackupRow libraryIsEmpty={storage.data?.total === 0} />
        <RestoreRow />
      </Section>

      <Section title={t('settings.sections.privacy')}>
        <TextRow>
          {PROMISES.map(promise => (
            <IconLine
              key={promise}
              icon={Check}
              color="green"
              text={t(`settings.promises.${promise}`)}
            />
          ))}
        </TextRow>
        <LinkRow
          icon={ShieldCheck}
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>

      <Section>
        <EraseRow />
      </Section>

      <Section>
        <LinkRow
          icon={Info}
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </ScreenFrame>
  );
}
