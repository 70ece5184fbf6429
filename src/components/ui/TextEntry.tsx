import type { Language } from '@temavia/contract';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useSetting } from '../../hooks/useRuntime';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import {
  growthLimitProps,
  languageProps,
  typeStyle,
  type TextVariant,
} from '../../theme/typography';
import { TextGrowthLimit } from './AppText';

// A native length limit breaks Chinese, Japanese and Korean composition.
interface Props extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  variant?: TextVariant;
  lang?: Language;
  /** Without its own fill and padding, for a field inside another surface. */
  bare?: boolean;
  ref?: Ref<TextInput>;
}

// Android's `autoFocus` asks for the keyboard before a popup's window can have one.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 250 : 0;

export function TextEntry({
  label,
  variant = 'body',
  lang,
  bare,
  autoFocus,
  ref,
  style,
  ...props
}: Props) {
  const colors = usePalette();
  const styles = useStyles();
  const uiLang = useSetting('uiLang');
  const inheritedLimit = useContext(TextGrowthLimit);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  useEffect(() => {
    if (!autoFocus || !FOCUS_DELAY_MS) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !FOCUS_DELAY_MS}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.blue}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...languageProps(lang ?? uiLang)}
      {...props}
      {...growthLimitProps(props.maxFontSizeMultiplier ?? inheritedLimit)}
      style={[
        typeStyle(variant, lang ?? uiLang),
        styles.entry,
        !props.multiline && styles.oneLine,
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
  // With a line height, iOS sets the text low and cuts long text off at a word.
  oneLine: Platform.OS === 'ios' ? { lineHeight: undefined } : {},
  filled: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
}));
