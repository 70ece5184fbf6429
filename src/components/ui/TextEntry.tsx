import type { Language } from '@temavia/contract';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useSetting } from '../../hooks/useRuntime';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import {
  languageProps,
  typeStyle,
  type TextVariant,
} from '../../theme/typography';

// A native length limit breaks Chinese, Japanese and Korean composition.
interface Props extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  variant?: TextVariant;
  lang?: Language;
  /** Without its own fill and padding, for a field inside another surface. */
  bare?: boolean;
  ref?: Ref<TextInput>;
}

export function TextEntry({
  label,
  variant = 'body',
  lang,
  bare,
  style,
  ...props
}: Props) {
  const colors = usePalette();
  const styles = useStyles();
  const uiLang = useSetting('uiLang');
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.blue}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...languageProps(lang ?? uiLang)}
      {...props}
      style={[
        typeStyle(variant, lang ?? uiLang),
        styles.entry,
        !bare && styles.filled,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  // The caret shows the focus.
  entry: {
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  filled: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
}));
