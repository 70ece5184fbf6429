import { LIMITS, topicSchema } from '@temavia/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { startJourney } from '../../../actions/generation';
import { useDiscardQuestion } from '../../../components/popups/useDiscardQuestion';
import { usePickers } from '../../../components/popups/usePickers';
import { useAction } from '../../../hooks/useAction';
import { useRuntime, useSetting, useToday } from '../../../hooks/useRuntime';
import type { StackScreenProps } from '../../../navigation/types';
import { useCityChoice } from '../useCityChoice';
import { NewJourneyView, type Answers } from './NewJourneyScreen.view';

const DEFAULT_DAYS = 3;

export function NewJourneyScreen({
  navigation,
  route: { params },
}: StackScreenProps<'NewJourney'>) {
  const { t } = useTranslation();
  const { transient } = useRuntime();
  const { pickProfile } = usePickers();
  const [returned] = useState(
    params ? null : transient.getState().returnedDraft,
  );
  const [answers, setAnswers] = useState<Answers>({
    topic: params?.topic ?? '',
    carriedQuestions:
      params?.carriedQuestions.slice(0, LIMITS.carriedQuestions) ?? [],
    days: DEFAULT_DAYS,
    startDate: useToday(),
    profile: useSetting('profile'),
    ...returned?.draft,
  });
  const [submitted, setSubmitted] = useState(false);
  const cityChoice = useCityChoice(returned?.draft.city ?? null);
  const answer = (changes: Partial<Answers>) =>
    setAnswers(current => ({ ...current, ...changes }));

  useEffect(() => {
    if (returned) transient.setState({ returnedDraft: null });
  }, [returned, transient]);

  useDiscardQuestion(answers.topic.trim() !== (params?.topic ?? ''), {
    title: t('newJourney.discard.title'),
    message: t('newJourney.discard.message'),
    confirmLabel: t('newJourney.discard.confirm'),
  });

  const changeProfile = useAction(async () => {
    const profile = await pickProfile(answers.profile);
    if (profile) answer({ profile });
  });

  const generate = useAction(async app => {
    Keyboard.dismiss();
    setSubmitted(true);
    const city = await cityChoice.resolve();
    const { data: topic } = topicSchema.safeParse(answers.topic);
    if (!city || !topic || !navigation.isFocused()) return;
    const { journeyId } = await startJourney(app, { ...answers, topic, city });
    navigation.replace('Route', { journeyId });
  });

  return (
    <NewJourneyView
      answers={answers}
      cityChoice={cityChoice}
      submitted={submitted}
      earlierFailure={submitted ? undefined : returned?.failure}
      onAnswer={answer}
      onChangeProfile={changeProfile}
      onGenerate={generate}
    />
  );
}
