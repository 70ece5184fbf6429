import { useState } from 'react';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { useAction } from '../../../hooks/useAction';
import { useFiling } from '../../../hooks/useFiling';
import { Composer } from '../components/Composer';
import { LanguageBar } from '../components/LanguageBar';
import { LiveConversation } from '../components/LiveConversation';
import { Phrases } from '../components/Phrases';
import { TranslateHeader, type SubTab } from '../components/TranslateHeader';
import { useComposer } from '../useComposer';

export function TranslateScreen() {
  const [subTab, setSubTab] = useState<SubTab>('conversation');
  const { journey, isKnown } = useFiling();
  const composer = useComposer(journey);
  const { recording, cancel: cancelRecording } = composer.microphone;
  const isTranslating = subTab === 'conversation' && isKnown;

  const open = useAction((_app, tab: SubTab) => {
    if (recording) cancelRecording();
    setSubTab(tab);
  });

  return (
    <ScreenFrame
      scroll={false}
      header={<TranslateHeader subTab={subTab} onOpen={open} />}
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
        <Phrases onTranslate={() => open('conversation')} />
      )}
    </ScreenFrame>
  );
}
