import { LIMITS } from '@temavia/contract';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterCount } from '../../../components/ui/CharacterCount';
import { TextEntry } from '../../../components/ui/TextEntry';
import { SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';
import { isTooLong } from '../questionLength';

/** One line for a question. The count shows only past the limit. */
export function QuestionField(
  props: ComponentProps<typeof TextEntry> & { value: string },
) {
  return (
    <View style={styles.field}>
      <TextEntry bare maxFontSizeMultiplier={BAR_TEXT_GROWTH} {...props} />
      {isTooLong(props.value) && (
        <CharacterCount
          text={props.value}
          limit={LIMITS.questionCharacters}
          style={styles.count}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  count: { marginBottom: SPACE.s },
});
