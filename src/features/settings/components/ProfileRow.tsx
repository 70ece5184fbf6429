import { useTranslation } from 'react-i18next';
import { changeSettings } from '../../../actions/settings';
import {
  PROFILE_ICONS,
  usePickers,
} from '../../../components/popups/usePickers';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useAction } from '../../../hooks/useAction';
import { useSetting } from '../../../hooks/useRuntime';

export function ProfileRow() {
  const { t } = useTranslation();
  const { pickProfile } = usePickers();
  const profile = useSetting('profile');

  const change = useAction(async app => {
    const picked = await pickProfile(profile);
    if (picked) await changeSettings(app, { profile: picked });
  });

  return (
    <LinkRow
      icon={PROFILE_ICONS[profile]}
      label={t('common.learnerProfile')}
      value={t(`common.profile.${profile}.name`)}
      onPress={change}
    />
  );
}
