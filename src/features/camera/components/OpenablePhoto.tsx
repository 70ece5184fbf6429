import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Touch } from '../../../components/ui/Touch';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  path: string;
  /** What opens full screen, where `path` is only its thumbnail. */
  fullPath?: string;
  style: StyleProp<ViewStyle>;
}

export function OpenablePhoto({ path, fullPath = path, style }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch aria-label={t('camera.openPhoto')} onPress={() => setOpen(true)}>
        <StoredPhoto path={path} label={t('camera.photo')} style={style} />
      </Touch>
      {open && <PhotoViewer path={fullPath} onClose={() => setOpen(false)} />}
    </>
  );
}
