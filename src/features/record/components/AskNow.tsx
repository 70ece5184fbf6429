import { useTranslation } from 'react-i18next';
import { askKeptPhoto, keptPhotoJobKey } from '../../../actions/photoQuestions';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/Notice';
import { useAction } from '../../../hooks/useAction';
import { useJob } from '../../../hooks/useRuntime';

export function AskNow({ photoQuestionId }: { photoQuestionId: string }) {
  const { t } = useTranslation();
  const { running, failure } = useJob(keptPhotoJobKey(photoQuestionId));
  const ask = useAction(askKeptPhoto);
  return (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Button
        compact
        look="tinted"
        busy={running}
        label={t('record.askNow')}
        onPress={() => ask(photoQuestionId)}
      />
    </>
  );
}
