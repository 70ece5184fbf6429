import type { LanguagePair } from '@temavia/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { SavingToChip } from '../../../components/journey/SavingToChip';
import { TabStrip } from '../../../components/ui/TabStrip';
import { useFiling } from '../../../hooks/useFiling';
import { useLanguagePair } from '../../../hooks/useLanguagePair';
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
  const [pair, setPair] = useLanguagePair(journey);
  const composer = useComposer(pair, journey?.id ?? null);
  const { recording, cancel: cancelRecording } = composer.microphone;
  const isTranslating = subTab === 'translate' && isKnown;

  function open(tab: SubTab) {
    if (recording) cancelRecording();
    setSubTab(tab);
  }

  function reply(replyPair: LanguagePair) {
    void setPair(replyPair);
    void composer.speak('tap', replyPair);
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
      footer={
        isTranslating && <Composer composer={composer} lang={pair.source} />
      }
    >
      {isTranslating && (
        <>
          <LanguageBar
            pair={pair}
            disabled={recording !== null}
            onChange={setPair}
          />
          <LiveConversation
            journey={journey}
            composer={composer}
            onReply={reply}
          />
        </>
      )}
      {subTab === 'phrases' && (
        <Phrases onTranslate={() => open('translate')} />
      )}
    </ScreenFrame>
  );
}
