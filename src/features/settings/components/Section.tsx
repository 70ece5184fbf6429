import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block, Rule } from '../../../components/ui/Block';
import { SPACE } from '../../../theme/tokens';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A block of rows with a rule between each two. */
export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      )}
      <Block flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Block>
    </View>
  );
}

/** A row that is read, not tapped. */
export function TextRow({ children }: { children: ReactNode }) {
  return <View style={styles.textRow}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s, marginBottom: SPACE.xs },
  textRow: { gap: SPACE.s, padding: 14 },
});
