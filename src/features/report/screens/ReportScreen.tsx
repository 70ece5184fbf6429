import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { generateReport, reportJobKey } from '../../../actions/report';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { showToast } from '../../../hooks/toast';
import { useExportJourney } from '../../../hooks/useExportJourney';
import { useJob, useRuntime } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { StackScreenProps } from '../../../navigation/types';
import { readStudy } from '../../../storage/study';
import { ReportView } from './ReportScreen.view';

export function ReportScreen({
  navigation,
  route,
}: StackScreenProps<'Report'>) {
  const { journeyId } = route.params;
  const { t } = useTranslation();
  const app = useRuntime();
  const read = useStored(['study', journeyId], db => readStudy(db, journeyId));
  const jobKey = reportJobKey(journeyId);
  const job = useJob(jobKey);
  const exportJourney = useExportJourney();

  useEffect(
    () =>
      app.jobs.statuses.subscribe(({ [jobKey]: now }, { [jobKey]: before }) => {
        if (before?.running && now?.succeeded) {
          AccessibilityInfo.announceForAccessibility(t('report.ready'));
        }
      }),
    [app, jobKey, t],
  );

  // A failure that has been seen here should not greet the next visit.
  useEffect(() => () => app.jobs.dismissFailure(jobKey), [app, jobKey]);

  const study = read.data;
  if (!study) {
    return (
      <ScreenFrame header={<TitleBar title={t('report.title')} />}>
        <ReadFallback read={read} />
      </ScreenFrame>
    );
  }

  return (
    <ReportView
      study={study}
      job={job}
      onGenerate={() =>
        study.record.length > 0
          ? generateReport(app, journeyId)
          : showToast(t('report.emptyRecord'), 'failed')
      }
      onExport={() => exportJourney(journeyId)}
      onWriteNote={() => navigation.navigate('Reflection', { journeyId })}
      onCarryOn={carriedQuestions =>
        navigation.navigate('NewJourney', {
          topic: study.journey.topic,
          carriedQuestions,
        })
      }
    />
  );
}
