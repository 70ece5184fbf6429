import { LIMITS } from '@temavia/contract';
import type { TFunction } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JobStatus } from '../../../actions/jobs';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { StatePanel } from '../../../components/frame/StatePanel';
import { TitleBar } from '../../../components/frame/TitleBar';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/Button';
import { FailureNotice, Notice } from '../../../components/ui/Notice';
import { hasRecordGrown } from '../../../domain/report';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Study } from '../../../storage/study';
import { SPACE } from '../../../theme/tokens';
import { NoReport } from '../components/NoReport';
import { ReportSections } from '../components/ReportSections';

interface Props {
  study: Study;
  job: JobStatus;
  onGenerate: () => void;
  onExport: () => void;
  onWriteNote: () => void;
  onCarryOn: (questions: string[]) => void;
}

function basis(recordSize: number, t: TFunction): string {
  return recordSize > LIMITS.reportItems
    ? t('report.fromLatest', { sent: LIMITS.reportItems, total: recordSize })
    : t('report.fromItems', { count: recordSize });
}

export function ReportView({
  study,
  job,
  onGenerate,
  onExport,
  onWriteNote,
  onCarryOn,
}: Props) {
  const { t } = useTranslation();
  const { journey, record, report } = study;

  const header = (
    <>
      <TitleBar
        title={t('report.title')}
        subtitle={
          // Never cut short: it may say that older items were left out.
          <AppText variant="caption">
            {joinFacts(journey.city, report && basis(report.recordSize, t))}
          </AppText>
        }
      >
        {report && (
          <IconButton
            icon={RefreshCw}
            label={t('report.regenerate')}
            disabled={job.running}
            onPress={onGenerate}
          />
        )}
        <IconButton
          icon={Share}
          look="tinted"
          label={t('report.export')}
          onPress={onExport}
        />
      </TitleBar>
      {report && job.failure && (
        <FailureNotice
          failure={job.failure}
          onRetry={onGenerate}
          style={styles.failure}
        />
      )}
    </>
  );

  function renderBody() {
    if (job.running)
      return (
        <StatePanel
          busy
          title={t('report.writing')}
          message={t('report.mayLeave')}
        />
      );
    if (!report) {
      return (
        <NoReport
          isRecordEmpty={record.length === 0}
          failure={job.failure}
          onGenerate={onGenerate}
          onWriteNote={onWriteNote}
        />
      );
    }
    return (
      <>
        {hasRecordGrown(report, record) && (
          <Notice tone="blue" title={t('report.grown')} />
        )}
        <ReportSections study={study} report={report} onCarryOn={onCarryOn} />
      </>
    );
  }

  return <ScreenFrame header={header}>{renderBody()}</ScreenFrame>;
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: SPACE.l, marginBottom: SPACE.m },
});
