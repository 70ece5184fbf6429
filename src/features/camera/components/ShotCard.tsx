import Clock from 'lucide-react-native/icons/clock';
import { Fragment, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SHOT_STEPS, type Shot } from '../../../actions/photoShot';
import { confirm } from '../../../components/popups/dialogs';
import { AppText } from '../../../components/ui/AppText';
import { Arrival } from '../../../components/ui/Arrival';
import { Rule } from '../../../components/ui/Block';
import { Button } from '../../../components/ui/Button';
import { GhostLines } from '../../../components/ui/GhostLines';
import { FailureNotice } from '../../../components/ui/Notice';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStored } from '../../../hooks/useStored';
import { joinFacts } from '../../../i18n/joinFacts';
import {
  readPhotoThread,
  type PhotoThread,
} from '../../../storage/photoQuestions';
import { useFollowUp } from '../useFollowUp';
import { Answer } from './Answer';
import { FollowUpField } from './FollowUpField';
import { ReadText } from './ReadText';
import { ShotFrame } from './ShotFrame';
import { ShotProgress } from './ShotProgress';

interface Props {
  shot: Shot;
  onClosed: () => void;
}

/** A photo under the viewfinder. Once it is saved, the card follows the record. */
export function ShotCard({ shot, onClosed }: Props) {
  const { t } = useTranslation();
  const { stage, draft, failure } = useStore(shot.state);
  const savedPath = stage === 'saved' && draft.imagePath;
  const { data: thread } = useStored(
    ['shotThread', savedPath],
    async db => savedPath && readPhotoThread(db, savedPath),
  );
  const photo = thread ? thread.first : draft;
  const step = SHOT_STEPS.find(each => each === stage);
  const hasFiles = stage !== 'preparing' && stage !== 'dropped';
  const isAnswered = photo.answer !== null;

  const isGone = thread === null || (stage === 'dropped' && !failure);
  const leave = useEffectEvent(onClosed);
  useEffect(() => {
    if (isGone) leave();
  }, [isGone]);

  const close = useAction(async () => {
    if (shot.isAt('saved', 'dropped')) return onClosed();
    const confirmed = await confirm({
      title: t('camera.discardPhoto.title'),
      message: t('camera.discardPhoto.message'),
      confirmLabel: t('camera.discard'),
      destructive: true,
    });
    if (confirmed) await shot.discard();
  });

  return (
    <Arrival>
      <ShotFrame
        photo={photo}
        hasFiles={hasFiles}
        caption={joinFacts(
          thread &&
            t('camera.savedTo', { name: thread.city ?? t('common.unfiled') }),
          photo.placeName,
        )}
        onClose={close}
      >
        {step && <ShotProgress step={step} />}
        {stage === 'saving' && <GhostLines />}
        {failure && (
          <FailureNotice
            failure={failure}
            onRetry={stage === 'unsaved' ? shot.retry : undefined}
          />
        )}
        {stage === 'unsaved' && !isAnswered && (
          <Button
            compact
            look="tinted"
            icon={Clock}
            label={t('camera.keep')}
            onPress={shot.keep}
          />
        )}
        {hasFiles && stage !== 'reading' && <ReadText of={photo} />}
        {(stage === 'saved' || (stage === 'unsaved' && isAnswered)) && (
          <Answer to={photo} />
        )}
        {thread && <FollowUps {...thread} />}
      </ShotFrame>
    </Arrival>
  );
}

function FollowUps({ first, questions }: PhotoThread) {
  const followUp = useFollowUp(first);
  useAnnouncement(questions.at(-1)?.answer);
  return (
    <>
      {questions.slice(1).map(asked => (
        <Fragment key={asked.id}>
          <Rule />
          <AppText role="heading" variant="strong">
            {asked.question}
          </AppText>
          <Answer to={asked} />
        </Fragment>
      ))}
      {first.answer !== null && <FollowUpField {...followUp} />}
    </>
  );
}
