import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { generateReport, reportJobKey } from '../../../actions/report';
import { Button } from '../../../components/ui/Button';
import { GhostLines } from '../../../components/ui/GhostLines';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useJob, useOnline } from '../../../hooks/useRuntime';
import { joinFacts } from '../../../i18n/joinFacts';
import { usePalette } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';
import type { Side } from '../sides';
import { Passage } from './Passages';

/** For a side without a report: writes one here, or says what that needs first. */
export function ReportOffer({ side }: { side: Side }) {
  const { t } = useTranslation();
  const { journey, record, name } = side;
  const colors = usePalette();
  const online = useOnline();
  const job = useJob(reportJobKey(journey.id));
  const generate = useAction(app => generateReport(app, journey.id));
  const failure = online ? job.failure : 'offline';
  useAnnouncement(job.failure && t(`common.failure.${job.failure}`));

  if (job.running) {
    return (
      <>
        <ActivityIndicator
          aria-hidden
          color={colors.blue}
          style={styles.spinner}
        />
        <Passage role="status" color="muted">
          {t('report.writing')}
        </Passage>
        <GhostLines />
      </>
    );
  }

  return (
    <>
      <Passage color="muted">{t('compare.noReport')}</Passage>
      {record.total > 0 ? (
        <>
          <Button
            compact
            look="tinted"
            label={t('report.generate')}
            aria-label={joinFacts(t('report.generate'), name)}
            disabled={!online}
            onPress={generate}
            style={styles.generate}
          />
          {failure && (
            <Passage
              role="alert"
              weight="semibold"
              color={failure === 'offline' ? 'amber' : 'red'}
            >
              {t(`common.failure.${failure}`)}
            </Passage>
          )}
        </>
      ) : (
        <Passage weight="semibold">{t('report.emptyRecord')}</Passage>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'flex-start' },
  generate: { paddingHorizontal: SPACE.s },
});
