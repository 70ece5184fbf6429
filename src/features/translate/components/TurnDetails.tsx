import { countCharacters } from '@temavia/contract';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { setStarred } from '../../../actions/translation';
import type { Translation } from '../../../domain/entities';
import { showToast } from '../../../hooks/toast';
import { useAction } from '../../../hooks/useAction';
import { SIZE } from '../../../theme/tokens';
import { useReadAloud } from '../useReadAloud';
import { FullScreenPhrase } from './FullScreenPhrase';
import { NoVoiceNotice } from './NoVoiceNotice';

export interface TurnDetailsProps {
  turn: Translation;
  onMore: (turns: Translation[]) => unknown;
}

const HEADLINE_CHARACTERS = 90;

/** A translation with everything that can be done with it, for the inside of a `Block`. */
export function TurnDetails({ turn, onMore }: TurnDetailsProps) {
  const { t } = useTranslation();
  const readAloud = useReadAloud(turn);
  const [fullScreen, setFullScreen] = useState(false);
  const toggleStar = useAction(app => setStarred(app, turn.id, !turn.saved));
  const copy = useAction(async ({ services }) => {
    await services.clipboard.copy(turn.targetText);
    showToast(t('translate.copied'));
  });
  const isShort = countCharacters(turn.targetText) <= HEADLINE_CHARACTERS;

  return (
    <>
      <AppText variant="caption" lang={turn.sourceLang}>
        {turn.sourceText}
      </AppText>
      <AppText variant={isShort ? 'heading' : 'reading'} lang={turn.targetLang}>
        {turn.targetText}
      </AppText>
      {turn.reading !== '' && (
        <AppText variant="caption" lang="en">
          {turn.reading}
        </AppText>
      )}
      {readAloud.lacksVoice && !fullScreen && <NoVoiceNotice />}
      <View style={styles.actions}>
        <IconButton look="link" {...readAloud.button} />
        <IconButton
          look="link"
          icon={Maximize2}
          label={t('translate.fullScreen')}
          onPress={() => setFullScreen(true)}
        />
        <IconButton
          look="link"
          icon={Copy}
          label={t('translate.copy')}
          onPress={copy}
        />
        <IconButton
          look="link"
          icon={Ellipsis}
          label={t('common.more')}
          onPress={() => onMore([turn])}
        />
        <Touch
          aria-label={t(turn.saved ? 'translate.unstar' : 'translate.star')}
          onPress={toggleStar}
          style={styles.star}
        >
          {turn.saved ? (
            <Glyph icon={Star} size={22} color="amber" fill="gold" />
          ) : (
            <Glyph icon={Star} size={22} color="blue" />
          )}
        </Touch>
      </View>
      {fullScreen && (
        <FullScreenPhrase
          turn={turn}
          readAloud={readAloud}
          onClose={() => setFullScreen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -11, marginTop: -6 },
  star: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 'auto',
  },
});
