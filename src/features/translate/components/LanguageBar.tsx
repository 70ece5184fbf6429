import type { LanguagePair } from '@temavia/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePickers } from '../../../components/popups/usePickers';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { swapped, withLanguage } from '../../../domain/languagePair';
import { LANGUAGE_NAMES } from '../../../domain/languages';
import { useAction } from '../../../hooks/useAction';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';

interface Props {
  pair: LanguagePair;
  disabled: boolean;
  onChange: (pair: LanguagePair) => unknown;
}

function SidePicker({
  side,
  pair,
  disabled,
  onChange,
}: Props & { side: keyof LanguagePair }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickLanguage } = usePickers();
  const title = t(`translate.${side}`);
  const name = LANGUAGE_NAMES[pair[side]];

  const pick = useAction(async () => {
    const lang = await pickLanguage(title, pair[side]);
    if (lang) await onChange(withLanguage(pair, side, lang));
  });

  return (
    <Touch
      aria-label={`${title}: ${name}`}
      disabled={disabled}
      onPress={pick}
      style={styles.picker}
    >
      <AppText
        weight="semibold"
        lang={pair[side]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </AppText>
      <Glyph icon={ChevronDown} size={16} />
    </Touch>
  );
}

export const LanguageBar = memo(function LanguageBar(props: Props) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().bar}>
      <SidePicker {...props} side="source" />
      <IconButton
        look="tinted"
        icon={ArrowLeftRight}
        label={t('translate.swap')}
        disabled={props.disabled}
        onPress={() => props.onChange(swapped(props.pair))}
      />
      <SidePicker {...props} side="target" />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
  },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.block,
  },
  name: { flex: 1 },
}));
