import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { SavingToChip } from '../../../components/journey/SavingToChip';
import { TabStrip } from '../../../components/ui/TabStrip';
import { useFiling } from '../../../hooks/useFiling';
import { Composer } from '../components/Composer';
import { LanguageBar } from '../components/LanguageBar';
import { LiveConversation } from '../components/LiveConversation';
import { Phrases } from '../components/Phrases';
import { useComposer } from '../useComposer';

type SubTab = 'translate' | 'phrases';

export function TranslateScreen() {
  const { t } = useTranslation();
  const [subTab, setSubTab] = useState<SubTab>('translate');
  const { journey, isKnown } = useFiling();
  const composer = useComposer(journey);
  const { recording, cancel: cancelRecording } = composer.microphone;
  const isTranslating = subTab === 'translate' && isKnown;

  function open(tab: SubTab) {
    if (recording) cancelRecording();
    setSubTab(tab);
  }

  return (
    <ScreenFrame
      scroll={false}
      header={
        <>
          <TitleBar isTab title={t('common.tabs.Translate')}>
            <SavingToChip />
          </TitleBar>
          <TabStrip<SubTab>
            tabs={[
              { key: 'translate', label: t('translate.conversation') },
              { key: 'phrases', label: t('translate.phrases.title') },
            ]}
            selected={subTab}
            onSelect={open}
          />
        </>
      }
      footer={isTranslating && <Composer composer={composer} />}
    >
      {isTranslating && (
        <>
          <LanguageBar
            pair={composer.pair}
            disabled={recording !== null}
            onChange={composer.setPair}
          />
          <LiveConversation journey={journey} composer={composer} />
        </>
      )}
      {subTab === 'phrases' && (
        <Phrases onTranslate={() => open('translate')} />
      )}
    </ScreenFrame>
  );
}
