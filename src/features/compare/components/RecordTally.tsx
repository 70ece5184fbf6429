import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_ICONS } from '../../../components/record/recordIcons';
import { Glyph } from '../../../components/ui/Glyph';
import type { Side } from '../sides';
import { CellLink } from './CellLink';
import { Passage } from './Passages';

const KINDS = [
  ['notes', RECORD_ICONS.note],
  ['translations', RECORD_ICONS.translation],
  ['phrases', Star],
  ['photos', RECORD_ICONS.photo],
] as const;

export function RecordTally({ side }: { side: Side }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { journey, record } = side;
  return (
    <>
      {record.total === 0 ? (
        <Passage color="muted">{t('compare.emptyRecord')}</Passage>
      ) : (
        KINDS.map(([kind, icon]) => (
          <View key={kind} style={styles.kind}>
            <Glyph icon={icon} size={14} color="muted" />
            <Passage
              variant="caption"
              color={record[kind] > 0 ? 'text' : 'muted'}
              style={styles.count}
            >
              {t(`library.holds.${kind}`, { count: record[kind] })}
            </Passage>
          </View>
        ))
      )}
      <CellLink
        side={side}
        label={t('compare.openRecord')}
        onPress={() => navigation.navigate('Record', { journeyId: journey.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Reaching into the gutter keeps "5 Übersetzungen" on one line on a small phone.
  count: { flex: 1, marginRight: -8 },
});
