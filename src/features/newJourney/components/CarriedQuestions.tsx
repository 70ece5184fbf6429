import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { IconButton } from '../../../components/ui/Button';
import { useSetting } from '../../../hooks/useRuntime';
import { SPACE } from '../../../theme/tokens';

interface Props {
  questions: string[];
  onChange: (questions: string[]) => void;
}

export function CarriedQuestions({ questions, onChange }: Props) {
  const { t } = useTranslation();
  const nativeLang = useSetting('nativeLang');
  if (questions.length === 0) return null;
  return (
    <Block surface="tinted">
      <AppText role="heading" variant="label" color="blue">
        {t('newJourney.carried.title')}
      </AppText>
      {questions.map((question, index) => (
        <View key={index} style={styles.row}>
          <AppText variant="small" lang={nativeLang} style={styles.question}>
            {question}
          </AppText>
          <IconButton
            icon={X}
            look="bare"
            label={t('newJourney.carried.remove', { question })}
            onPress={() =>
              onChange(questions.filter((_, other) => other !== index))
            }
          />
        </View>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  question: { flex: 1 },
});
