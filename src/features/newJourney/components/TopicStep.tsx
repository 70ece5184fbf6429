import { countCharacters, LIMITS, type Profile } from '@temavia/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { CharacterCount } from '../../../components/ui/CharacterCount';
import { IconTile } from '../../../components/ui/IconTile';
import { Pill } from '../../../components/ui/Pill';
import { TextEntry } from '../../../components/ui/TextEntry';
import { SPACE } from '../../../theme/tokens';
import { StepError } from './Step';

const IDEAS = {
  student: ['urbanPlanning', 'water', 'migration', 'food'],
  researcher: ['urbanPlanning', 'water', 'science', 'climate'],
  creator: ['craft', 'typography', 'architecture', 'food'],
  lifelong: ['architecture', 'religion', 'craft', 'food'],
} as const satisfies Record<Profile, string[]>;

const COUNT_SHOWN_FROM = LIMITS.topicCharacters - 20;

interface Props {
  topic: string;
  profile: Profile;
  submitted: boolean;
  onChange: (topic: string) => void;
}

export function TopicStep({ topic, profile, submitted, onChange }: Props) {
  const { t } = useTranslation();
  const length = countCharacters(topic);
  return (
    <>
      <View style={styles.question}>
        <View style={styles.field}>
          <AppText aria-hidden variant="caption">
            {t('newJourney.topic.label')}
          </AppText>
          <TextEntry
            bare
            variant="strong"
            enterKeyHint="done"
            label={t('newJourney.topic.label')}
            placeholder={t('newJourney.topic.placeholder')}
            value={topic}
            onChangeText={onChange}
            style={styles.entry}
          />
        </View>
        <IconTile icon={Lightbulb} />
      </View>
      {length >= COUNT_SHOWN_FROM && (
        <CharacterCount text={topic} limit={LIMITS.topicCharacters} />
      )}
      {submitted && length === 0 && (
        <StepError message={t('newJourney.topic.missing')} />
      )}
      <View style={styles.ideas}>
        {IDEAS[profile].map(idea => {
          const label = t(`newJourney.ideas.${idea}`);
          return (
            <Pill key={idea} label={label} onPress={() => onChange(label)} />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: 2,
  },
  field: { flex: 1 },
  // The touch target reaches under the label, so the text lines up with the other answers.
  entry: { marginTop: -18, marginBottom: -4, paddingTop: 18, paddingBottom: 4 },
  ideas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: SPACE.xs,
  },
});
