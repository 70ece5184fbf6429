import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { PROFILE_ICONS } from '../../../components/popups/usePickers';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/Notice';
import type { FailureReason } from '../../../domain/failure';
import type { JourneyDraft } from '../../../domain/journeyDraft';
import { SPACE } from '../../../theme/tokens';
import { CarriedQuestions } from '../components/CarriedQuestions';
import { CityFailure } from '../components/CityFailure';
import { CityStep } from '../components/CityStep';
import { DaysStep } from '../components/DaysStep';
import { StartDateStep } from '../components/StartDateStep';
import { Step, StepButton } from '../components/Step';
import { TopicStep } from '../components/TopicStep';
import type { CityChoice } from '../useCityChoice';

export type Answers = Omit<JourneyDraft, 'city'>;

interface Props {
  answers: Answers;
  cityChoice: CityChoice;
  /** Missing answers are pointed out only after a tap on Generate. */
  submitted: boolean;
  earlierFailure?: FailureReason;
  onAnswer: (changes: Partial<Answers>) => void;
  onChangeProfile: () => void;
  onGenerate: () => void;
}

export function NewJourneyView({
  answers,
  cityChoice,
  submitted,
  earlierFailure,
  onAnswer,
  onChangeProfile,
  onGenerate,
}: Props) {
  const { t } = useTranslation();
  const { topic, days, profile, carriedQuestions } = answers;

  const footer = (
    <>
      <CityFailure choice={cityChoice} />
      {earlierFailure && !cityChoice.failure && (
        <FailureNotice failure={earlierFailure} />
      )}
      <Button
        icon={Route}
        label={t('newJourney.generate')}
        disabled={cityChoice.failure === 'offline'}
        onPress={onGenerate}
      />
    </>
  );

  return (
    <ScreenFrame
      header={<TitleBar title={t('newJourney.title')} />}
      footer={footer}
    >
      <AppText
        variant="display"
        maxFontSizeMultiplier={1.3}
        style={styles.headline}
      >
        {t('newJourney.headline')}
      </AppText>
      <CarriedQuestions
        questions={carriedQuestions}
        onChange={kept => onAnswer({ carriedQuestions: kept })}
      />
      <Block style={styles.form}>
        <Step number={1}>
          <CityStep choice={cityChoice} submitted={submitted} />
        </Step>
        <Step number={2}>
          <TopicStep
            topic={topic}
            profile={profile}
            submitted={submitted}
            onChange={text => onAnswer({ topic: text })}
          />
        </Step>
        <Step number={3}>
          <DaysStep days={days} onChange={count => onAnswer({ days: count })} />
        </Step>
        <Step number={4}>
          <StartDateStep
            trip={answers}
            onChange={startDate => onAnswer({ startDate })}
          />
        </Step>
        <Step number={5}>
          <StepButton
            icon={PROFILE_ICONS[profile]}
            label={t('common.learnerProfile')}
            value={t(`common.profile.${profile}.name`)}
            onPress={onChangeProfile}
          />
        </Step>
      </Block>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: 300, marginTop: SPACE.xs },
  form: { gap: 0, padding: SPACE.l },
});
