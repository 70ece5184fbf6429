import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block, Rule } from '../../../components/ui/Block';
import { Button } from '../../../components/ui/Button';
import { IconHeading } from '../../../components/ui/IconHeading';
import { Tag } from '../../../components/ui/Tag';
import type { Report } from '../../../domain/entities';
import { citedItems } from '../../../domain/report';
import type { Study } from '../../../storage/study';
import { SPACE } from '../../../theme/tokens';
import { Citations } from './Citations';

function Section({
  icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}) {
  return (
    <Block role="region" aria-label={title}>
      <IconHeading icon={icon} title={title} />
      {children}
    </Block>
  );
}

interface Props {
  study: Study;
  report: Report;
  onCarryOn: (questions: string[]) => void;
}

export function ReportSections({ study, report, onCarryOn }: Props) {
  const { t } = useTranslation();
  const passage = (text: string, key?: number) => (
    <AppText key={key} selectable lang={report.lang}>
      {text}
    </AppText>
  );

  return (
    <>
      <Section icon={Lightbulb} title={t('report.discoveries')}>
        {report.discoveries.map((discovery, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            <View>
              {passage(discovery)}
              <Citations
                items={citedItems(report, index, study.record)}
                plan={study}
              />
            </View>
          </Fragment>
        ))}
      </Section>
      <Section icon={CalendarDays} title={t('report.highlights')}>
        {report.highlights.map(({ dayIndex, text }, index) => (
          <View key={index} style={styles.highlight}>
            <Tag
              tone="blue"
              label={t('common.day', { number: dayIndex + 1 })}
            />
            <View style={styles.highlightText}>{passage(text)}</View>
          </View>
        ))}
      </Section>
      <Section icon={Waypoints} title={t('report.connections')}>
        {report.connections.map(passage)}
      </Section>
      <Section icon={CircleQuestionMark} title={t('report.openQuestions')}>
        {report.openQuestions.map(passage)}
        <Button
          compact
          look="tinted"
          icon={ArrowRight}
          label={t('report.carryOn')}
          onPress={() => onCarryOn(report.openQuestions)}
        />
      </Section>
      <Section icon={TextAlignStart} title={t('report.summary')}>
        {passage(report.summary)}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  highlight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACE.s,
  },
  highlightText: { flexGrow: 1, flexBasis: 180 },
});
