import { firstCharacters } from '@temavia/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import type { PhotoQuestion } from '../../../domain/entities';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';

const FOLDED_LINES = 3;
const FOLDED_CHARACTERS = 90;

/** What the phone read in the picture, set apart from the AI's words. Long text folds. */
export function ReadText({ of: { ocrText, ocrLang } }: { of: PhotoQuestion }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const opening = firstCharacters(
    ocrText.split('\n', FOLDED_LINES).join('\n'),
    FOLDED_CHARACTERS,
  );
  const folds = opening !== ocrText;
  const folded = folds ? `${opening}…` : opening;

  const content = (
    <>
      <View style={styles.heading}>
        <Glyph icon={ScanText} size={15} color="muted" />
        <AppText variant="label" style={styles.label}>
          {t(ocrText ? 'camera.textRead' : 'camera.noText')}
        </AppText>
        {folds && (
          <Glyph
            icon={unfolded ? ChevronUp : ChevronDown}
            size={16}
            color="muted"
          />
        )}
      </View>
      {ocrText !== '' && (
        <AppText variant="small" lang={ocrLang} selectable={!folds || unfolded}>
          {unfolded ? ocrText : folded}
        </AppText>
      )}
    </>
  );

  return folds ? (
    <Touch
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
      style={styles.well}
    >
      {content}
    </Touch>
  ) : (
    <View style={styles.well}>{content}</View>
  );
}

const useStyles = themedStyles(colors => ({
  well: {
    gap: 2,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));
