import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { BackButton } from '../../../components/frame/TitleBar';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { TextEntry } from '../../../components/ui/TextEntry';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SearchBar({ text, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = useRef<TextInput>(null);

  function clear() {
    onChange('');
    entry.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.field}>
        <Glyph icon={Search} size={18} color="muted" />
        <TextEntry
          ref={entry}
          bare
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          role="searchbox"
          enterKeyHint="search"
          label={t('search.field')}
          placeholder={t('search.field')}
          value={text}
          onChangeText={onChange}
          style={styles.entry}
        />
        {text !== '' && (
          <IconButton
            look="bare"
            icon={X}
            label={t('search.clear')}
            onPress={clear}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  entry: { flex: 1, paddingLeft: SPACE.s },
}));
