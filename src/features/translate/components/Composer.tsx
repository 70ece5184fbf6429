import { countCharacters, LIMITS } from '@temavia/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CharacterCount } from '../../../components/ui/CharacterCount';
import { TextEntry } from '../../../components/ui/TextEntry';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';
import type { ComposerState } from '../useComposer';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingPanel } from './RecordingPanel';
import { RoundButton } from './RoundButton';

const LIMIT = LIMITS.translationCharacters;
const PARAGRAPH_CHARACTERS = 70;
const TALLEST_ENTRY = 100;

export function Composer({ composer }: { composer: ComposerState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, microphone } = composer;
  const lang = composer.pair.source;
  const length = countCharacters(text);

  return (
    <View style={styles.row}>
      {microphone.recording ? (
        <RecordingPanel
          recording={microphone.recording}
          onCancel={microphone.cancel}
        />
      ) : (
        <View style={styles.well}>
          <TextEntry
            bare
            multiline
            lang={lang}
            label={t('translate.text')}
            placeholder={t('translate.speaker.type', { lng: lang })}
            value={text}
            onChangeText={composer.type}
            style={[styles.entry, length > PARAGRAPH_CHARACTERS && styles.tall]}
          />
          <CharacterCount text={text} limit={LIMIT} style={styles.count} />
        </View>
      )}
      {text === '' || microphone.recording ? (
        <MicrophoneButton composer={composer} />
      ) : (
        <RoundButton
          icon={ArrowUp}
          caption={t('translate.translate')}
          disabled={composer.busy || length > LIMIT}
          onPress={composer.submit}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  well: { flex: 1, borderRadius: RADIUS.tile, backgroundColor: colors.well },
  entry: {
    minHeight: 54,
    maxHeight: TALLEST_ENTRY,
    paddingHorizontal: SPACE.m,
    paddingTop: 10,
  },
  tall: { height: TALLEST_ENTRY },
  count: { paddingHorizontal: SPACE.m, paddingBottom: 6, textAlign: 'right' },
}));
