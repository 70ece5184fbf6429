import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '../actions/settings';
import { LANGUAGE_NAMES } from '../domain/languages';
import { useAction } from '../hooks/useAction';
import { useSetting } from '../hooks/useRuntime';
import { usePickers } from './popups/usePickers';
import { Rule } from './ui/Block';
import { LinkRow } from './ui/LinkRow';

const ICONS = { uiLang: Globe, nativeLang: MessageCircle };

function LanguageRow({ setting }: { setting: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const { pickLanguage } = usePickers();
  const lang = useSetting(setting);
  const label = t(`common.${setting}`);

  const change = useAction(async app => {
    const picked = await pickLanguage(label, lang);
    if (!picked) return;
    const { onboarded, uiLang, nativeLang } = app.settings.getState();
    // A newcomer who switches the interface most likely wants answers in that language too.
    const answersFollow = !onboarded && uiLang === nativeLang;
    await changeSettings(app, {
      [setting]: picked,
      ...(answersFollow && { nativeLang: picked }),
    });
  });

  return (
    <LinkRow
      icon={ICONS[setting]}
      label={label}
      value={LANGUAGE_NAMES[lang]}
      valueLang={lang}
      onPress={change}
    />
  );
}

/** The two language settings, for a flush `Block`. */
export function LanguageRows() {
  return (
    <>
      <LanguageRow setting="uiLang" />
      <Rule />
      <LanguageRow setting="nativeLang" />
    </>
  );
}
