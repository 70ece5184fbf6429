import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { askKeptPhoto, keptPhotoJobKey } from '../../../actions/photoQuestions';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/Notice';
import type { PhotoQuestion } from '../../../domain/entities';
import { useAction } from '../../../hooks/useAction';
import { useJob } from '../../../hooks/useRuntime';

/** The AI's words, or the way to get them for a kept photo. */
export function Answer({ to }: { to: PhotoQuestion }) {
  const { t } = useTranslation();
  if (to.answer === null) return <AskNow photoQuestionId={to.id} />;

  return [
    { label: t('camera.context'), text: to.answer },
    { label: t('camera.period'), text: to.period },
    { label: t('camera.significance'), text: to.significance },
  ]
    .filter(({ text }) => text !== '')
    .map(({ label, text }) => (
      <View key={label} style={styles.part}>
        <AppText variant="label">{label}</AppText>
        <AppText selectable lang={to.answerLang}>
          {text}
        </AppText>
      </View>
    ));
}

function AskNow({ photoQuestionId }: { photoQuestionId: string }) {
  const { t } = useTranslation();
  const { running, failure } = useJob(keptPhotoJobKey(photoQuestionId));
  const ask = useAction(app => askKeptPhoto(app, photoQuestionId));
  return (
    <>
      <AppText variant="small" color="muted">
        {t('camera.kept')}
      </AppText>
      {failure && <FailureNotice failure={failure} />}
      <Button compact label={t('record.askNow')} busy={running} onPress={ask} />
    </>
  );
}

const styles = StyleSheet.create({ part: { gap: 2 } });
