import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import type { PhotoQuestion } from '../../../domain/entities';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';
import { OpenablePhoto } from './OpenablePhoto';

const THUMBNAIL_SIZE = 56;

interface Props {
  photo: PhotoQuestion;
  hasFiles: boolean;
  caption: string;
  onClose: () => unknown;
  children: ReactNode;
}

export function ShotFrame({
  photo,
  hasFiles,
  caption,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Block role="article">
      <View style={styles.head}>
        {hasFiles ? (
          <OpenablePhoto
            path={photo.thumbnailPath}
            fullPath={photo.imagePath}
            style={styles.thumbnail}
          />
        ) : (
          <View style={styles.thumbnail}>
            <Glyph icon={Camera} color="muted" />
          </View>
        )}
        <View style={styles.words}>
          <AppText
            role="heading"
            variant="strong"
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >
            {photo.question}
          </AppText>
          {caption !== '' && (
            <AppText variant="caption" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
              {caption}
            </AppText>
          )}
        </View>
        <IconButton
          icon={X}
          look="bare"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {children}
    </Block>
  );
}

const useStyles = themedStyles(colors => ({
  head: { flexDirection: 'row', gap: SPACE.m },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.well,
  },
  words: { flex: 1, justifyContent: 'center' },
  close: { margin: -SPACE.s, marginLeft: -SPACE.m },
}));
