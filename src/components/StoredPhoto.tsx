import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { themedStyles } from '../theme/themedStyles';
import { Glyph } from './ui/Glyph';

interface Props {
  /** In a list, pass the thumbnail's path. */
  path: string;
  label: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A picture in the app's storage. Its frame takes its size from `style`. */
export function StoredPhoto({ path, label, fit = 'cover', style }: Props) {
  const styles = useStyles();
  const { files } = useRuntime().services;
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const { data: uri, isError } = useQuery({
    queryKey: ['displayUri', path],
    queryFn: () => files.displayUri(path),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, style]}
    >
      {isError || unreadablePath === path ? (
        <Glyph icon={ImageOff} color="muted" />
      ) : (
        uri !== undefined && (
          <Image
            source={{ uri }}
            resizeMode={fit}
            onError={() => setUnreadablePath(path)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
