import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StorageUsed } from '../../../actions/storageUsed';
import { AppText } from '../../../components/ui/AppText';
import { FailureNotice } from '../../../components/ui/Notice';
import { failureReason } from '../../../domain/failure';
import { formatSize } from '../../../i18n/formatSize';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { TextRow } from './Section';

const PARTS = ['photos', 'rest'] as const;
const NOT_YET_KNOWN = '…';

export function StorageMeter({ read }: { read: UseQueryResult<StorageUsed> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const used = read.isError ? undefined : read.data;
  const sizeOf = (part: keyof StorageUsed) =>
    used ? formatSize(used[part], t) : NOT_YET_KNOWN;

  return (
    <TextRow>
      <View accessible style={[styles.wrapping, styles.heading]}>
        <AppText weight="semibold">{t('settings.storage.title')}</AppText>
        <AppText weight="semibold">{sizeOf('total')}</AppText>
      </View>
      <View aria-hidden style={[styles.bar, !used?.total && styles.emptyBar]}>
        {used &&
          PARTS.filter(part => used[part] > 0).map(part => (
            <View
              key={part}
              style={[styles[part], styles.share, { flexGrow: used[part] }]}
            />
          ))}
      </View>
      {read.isError ? (
        <FailureNotice
          failure={failureReason(read.error)}
          onRetry={read.refetch}
        />
      ) : (
        <View style={styles.wrapping}>
          {PARTS.map(part => (
            <View key={part} style={styles.key}>
              <View style={[styles[part], styles.dot]} />
              <AppText variant="caption" style={styles.keyText}>
                {t(`settings.storage.${part}`, { size: sizeOf(part) })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </TextRow>
  );
}

const useStyles = themedStyles(colors => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  heading: { justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  emptyBar: { backgroundColor: colors.border },
  share: { flexBasis: 6 },
  photos: { backgroundColor: colors.blue },
  rest: { backgroundColor: colors.gold },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  keyText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
}));
