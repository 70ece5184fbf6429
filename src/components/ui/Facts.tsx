import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface Fact extends Pick<AppTextProps, 'lang' | 'numberOfLines'> {
  text: string | null;
}

interface Props extends Omit<AppTextProps, 'style'>, Pick<ViewProps, 'style'> {
  facts: Fact[];
}

const DOT = '\u00a0·\u00a0';

/** Short facts joined by dots. One that does not fit moves to the next line as a whole. */
export function Facts({ facts, style, ...look }: Props) {
  const shown = facts.filter(fact => fact.text);
  return (
    <View style={[styles.facts, style]}>
      {shown.map(({ text, ...own }, index) => (
        <AppText
          key={index}
          variant="caption"
          {...look}
          {...own}
          style={styles.fact}
        >
          {index < shown.length - 1 ? text + DOT : text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { maxWidth: '100%' },
});
