import { LIMITS } from '@temavia/contract';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { IconLine } from '../../../components/ui/IconLine';
import { Tag } from '../../../components/ui/Tag';
import { Disclosure } from '../components/Disclosure';
import { Section } from '../components/Section';

const PARTIES = [
  { id: 'server', icon: Server, tone: 'blue' },
  { id: 'ai', icon: Sparkles, tone: 'amber' },
  { id: 'maps', icon: MapIcon, tone: 'green' },
  { id: 'textReader', icon: ScanText, tone: 'green' },
] as const;
const [SERVER, AI, MAPS] = PARTIES;

const ACTIONS = [
  { id: 'city', icon: Search, parties: [SERVER] },
  { id: 'route', icon: Route, parties: [SERVER, AI] },
  { id: 'pin', icon: MapPin, parties: [SERVER] },
  { id: 'translate', icon: Languages, parties: [SERVER, AI] },
  { id: 'photo', icon: Camera, parties: [SERVER, AI] },
  { id: 'report', icon: FileText, parties: [SERVER, AI] },
  { id: 'map', icon: MapIcon, parties: [MAPS] },
  { id: 'share', icon: Share, parties: [] },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<TitleBar title={t('settings.privacy.title')} />}>
      <Block surface="tinted">
        <IconLine
          icon={ShieldCheck}
          color="blue"
          weight="semibold"
          text={t('settings.privacy.intro')}
        />
      </Block>

      <Section title={t('settings.privacy.actionsHeading')}>
        {ACTIONS.map(({ id, icon, parties }) => (
          <Disclosure
            key={id}
            icon={icon}
            tone="blue"
            title={t(`settings.privacy.actions.${id}.name`)}
            text={t(`settings.privacy.actions.${id}.sends`, {
              items: LIMITS.reportItems,
            })}
          >
            {parties.length > 0 && (
              <>
                <AppText variant="caption">
                  {t('settings.privacy.sentTo')}
                </AppText>
                {parties.map(({ id: party, ...look }) => (
                  <Tag
                    key={party}
                    {...look}
                    label={t(`settings.privacy.parties.${party}.name`)}
                  />
                ))}
              </>
            )}
          </Disclosure>
        ))}
      </Section>

      <Section title={t('settings.privacy.partiesHeading')}>
        {PARTIES.map(({ id, ...look }) => (
          <Disclosure
            key={id}
            {...look}
            title={t(`settings.privacy.parties.${id}.name`)}
            text={t(`settings.privacy.parties.${id}.role`)}
          />
        ))}
      </Section>
    </ScreenFrame>
  );
}
