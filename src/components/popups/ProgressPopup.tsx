import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Popup } from './Popup';

interface Props {
  title: string;
  /** From 0 to 1. */
  share: number;
  /** The popup leaves when this settles. */
  work: Promise<unknown>;
  onCancel: () => unknown;
  onGone: () => void;
}

export function ProgressPopup({ title, share, work, onCancel, onGone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visible, setVisible] = useState(true);
  const percent = Math.round(share * 100);
  useAnnouncement(title);

  useEffect(() => {
    const leave = () => setVisible(false);
    work.then(leave, leave);
  }, [work]);

  return (
    <Popup
      visible={visible}
      title={title}
      onGone={onGone}
      footer={
        <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.filled, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption">{t('settings.keepOpen')}</AppText>
    </Popup>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: RADIUS.round, backgroundColor: colors.border },
  filled: {
    height: 8,
    minWidth: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.blue,
  },
}));
