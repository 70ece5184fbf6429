import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { StatePanel } from '../../../components/frame/StatePanel';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOnline } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { JourneyHeadline } from '../../../storage/journeys';
import { readLatestTranslations } from '../../../storage/translations';
import type { ComposerState } from '../useComposer';
import { useTurnMenu } from '../useTurnMenu';
import { HintNotice } from './HintNotice';
import { LanguageMissingNotice } from './LanguageMissingNotice';
import { PendingBubble } from './PendingBubble';
import { ReplyButton } from './ReplyButton';
import { Thread } from './Thread';

interface Props {
  journey: JourneyHeadline | null;
  composer: ComposerState;
}

const TURNS_SHOWN = 20;

/** The latest turns that were saved where the next one will be. */
export function LiveConversation({ journey, composer }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const showTurnMenu = useTurnMenu();
  const journeyId = journey?.id ?? null;
  const read = useStored(['latestTranslations', journeyId], db =>
    readLatestTranslations(db, journeyId, TURNS_SHOWN + 1),
  );
  const { data: turns = [] } = read;
  const latest = turns.at(-1);
  const { pending, failure, hint, text } = composer;
  const hasArrived = latest !== undefined && latest.id === pending?.id;
  const waiting = hasArrived ? null : pending;
  useAnnouncement(hasArrived ? latest.targetText : null);

  function status() {
    if (waiting)
      return <PendingBubble turn={waiting} onCancel={composer.cancel} />;
    if (hint) return <HintNotice hint={hint} />;
    if (failure)
      return (
        <FailureNotice
          failure={failure}
          onRetry={text ? composer.submit : undefined}
        />
      );
    if (!online) return <FailureNotice failure="offline" />;
    return journey && <LanguageMissingNotice journey={journey} />;
  }

  function invitation() {
    if (!read.data) return <ReadFallback read={read} />;
    if (waiting) return null;
    if (!latest)
      return (
        <StatePanel
          title={t('translate.empty.title')}
          message={t('translate.empty.message')}
        />
      );
    if (text || composer.microphone.recording || !online) return null;
    const { targetLang: source, sourceLang: target } = latest;
    return (
      <ReplyButton
        lang={source}
        onPress={() => composer.reply({ source, target })}
      />
    );
  }

  return (
    <Thread
      turns={turns.slice(-TURNS_SHOWN)}
      featuredId={latest?.id}
      onMore={showTurnMenu}
      before={
        turns.length > TURNS_SHOWN && (
          <Button
            compact
            look="link"
            label={t('translate.earlier')}
            onPress={() => navigation.navigate('Record', { journeyId })}
          />
        )
      }
      after={invitation()}
      status={status()}
    />
  );
}
