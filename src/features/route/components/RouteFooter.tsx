import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { generateReport } from '../../../actions/report';
import { AppText, TextGrowthLimit } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { routeTally } from '../../../domain/routeOutline';
import { reportReadiness, type ReportReadiness } from '../../../domain/status';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useRuntime';
import { joinFacts } from '../../../i18n/joinFacts';
import type { RouteOutline } from '../../../storage/routeOutline';
import { SPACE } from '../../../theme/tokens';

// Two buttons share the width of the narrowest phone.
const TEXT_GROWTH = 1.15;

interface Props extends Pick<RouteOutline, 'recordItems' | 'hasReport'> {
  journeyId: string;
  readiness: ReportReadiness;
}

export function RouteFooter({ outline }: { outline: RouteOutline }) {
  const {
    journey: { id, startDate },
    days,
    ...record
  } = outline;
  const readiness = reportReadiness(
    { ...routeTally(days), ...record, startDate },
    useToday(),
  );
  return <Buttons {...record} journeyId={id} readiness={readiness} />;
}

const Buttons = memo(function Buttons({
  journeyId,
  readiness,
  recordItems,
  hasReport,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = readiness === 'locked' && !hasReport;

  const openReport = useAction(app => {
    if (readiness === 'ready' && !hasReport)
      void generateReport(app, journeyId);
    navigation.navigate('Report', { journeyId });
  });

  return (
    <TextGrowthLimit value={TEXT_GROWTH}>
      {isLocked && (
        <AppText variant="caption" style={styles.hint}>
          {t('report.locked')}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          look="tinted"
          icon={NotebookPen}
          label={joinFacts(
            t('route.record'),
            recordItems > 0 && String(recordItems),
          )}
          onPress={() => navigation.navigate('Record', { journeyId })}
          style={styles.button}
        />
        <Button
          icon={FileText}
          label={t('route.report')}
          disabled={isLocked}
          onPress={openReport}
          style={styles.button}
        />
      </View>
    </TextGrowthLimit>
  );
});

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: SPACE.s },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '42%',
    paddingHorizontal: SPACE.s,
  },
});
