import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { useDiscardQuestion } from '../../../components/popups/useDiscardQuestion';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { IconButton } from '../../../components/ui/Button';
import { Tag } from '../../../components/ui/Tag';
import type { PhotoQuestion } from '../../../domain/entities';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';
import type { PhotoThread } from '../../../storage/photoQuestions';
import { SPACE } from '../../../theme/tokens';
import { Answer } from '../components/Answer';
import { FollowUpField } from '../components/FollowUpField';
import { OpenablePhoto } from '../components/OpenablePhoto';
import { ReadText } from '../components/ReadText';
import { useFollowUp } from '../useFollowUp';

interface Props {
  thread: PhotoThread;
  openedId: string;
  onMenu: (...questions: PhotoQuestion[]) => unknown;
}

export function PhotoView({
  thread: { first, questions, city },
  openedId,
  onMenu,
}: Props) {
  const { t } = useTranslation();
  const uiLang = useSetting('uiLang');
  const animated = !useReducedMotion();
  const followUp = useFollowUp(first);
  const scroller = useRef<ScrollView>(null);
  const passedOver = useRef(
    new Set(
      questions
        .filter(asked => asked === first || asked.id !== openedId)
        .map(({ id }) => id),
    ),
  );

  /** Scrolls once to the follow-up that was opened, and to each new one. */
  function reveal(id: string, y: number) {
    if (passedOver.current.has(id)) return;
    passedOver.current.add(id);
    scroller.current?.scrollTo({ y: y - SPACE.m, animated });
  }

  useDiscardQuestion(followUp.text.trim() !== '' && !followUp.running, {
    title: t('camera.discardQuestion.title'),
    message: t('camera.discardQuestion.message'),
    confirmLabel: t('camera.discard'),
  });

  return (
    <ScreenFrame
      scroll={false}
      header={
        <TitleBar
          title={t('record.type.photo')}
          subtitle={joinFacts(
            city ?? t('common.unfiled'),
            formatDate(first.localTime, 'full', uiLang),
            formatDate(first.localTime, 'time', uiLang),
          )}
        >
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={() => onMenu(...questions)}
          />
        </TitleBar>
      }
      footer={first.answer !== null && <FollowUpField {...followUp} />}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Block flush>
          <OpenablePhoto path={first.imagePath} style={styles.photo} />
          <View style={styles.facts}>
            {first.placeName !== '' && (
              <View style={styles.row}>
                <Tag tone="blue" icon={MapPin} label={first.placeName} />
              </View>
            )}
            <ReadText of={first} />
          </View>
        </Block>
        {questions.map(asked => (
          <Block
            key={asked.id}
            role="article"
            onLayout={({ nativeEvent }) =>
              reveal(asked.id, nativeEvent.layout.y)
            }
          >
            <View style={styles.row}>
              <AppText role="heading" variant="strong" style={styles.question}>
                {asked.question}
              </AppText>
              {questions.length > 1 && (
                <IconButton
                  icon={Ellipsis}
                  look="bare"
                  label={t('record.actionsFor', { name: asked.question })}
                  onPress={() => onMenu(asked)}
                  style={styles.menu}
                />
              )}
            </View>
            <Answer to={asked} />
          </Block>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, padding: SPACE.l },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  facts: { gap: SPACE.s, padding: SPACE.m },
  row: { flexDirection: 'row' },
  question: { flex: 1 },
  menu: { margin: -10, marginLeft: 0 },
});
