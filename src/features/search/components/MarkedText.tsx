import { Text } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';
import { themedStyles } from '../../../theme/themedStyles';
import { excerpt } from '../excerpt';

interface Props extends AppTextProps {
  text: string;
  words: string[];
}

export function MarkedText({ text, words, ...props }: Props) {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {excerpt(text, words).map((piece, index) =>
        piece.marked ? (
          <Text key={index} testID="match" style={styles.marked}>
            {piece.text}
          </Text>
        ) : (
          piece.text
        ),
      )}
    </AppText>
  );
}

const useStyles = themedStyles(colors => ({
  marked: { color: colors.text, backgroundColor: colors.blueBorder },
}));
