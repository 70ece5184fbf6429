import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_ICONS } from '../../../components/record/recordIcons';
import { Tag } from '../../../components/ui/Tag';
import { Touch } from '../../../components/ui/Touch';
import type { JourneyPlan } from '../../../domain/entities';
import type { RecordItem } from '../../../domain/record';
import { recordItemType } from '../../../domain/recordItemType';
import { dayIndexOfItem } from '../../../domain/report';
import { useOpenRecordItem } from '../../../hooks/useOpenRecordItem';
import { joinFacts } from '../../../i18n/joinFacts';
import { SIZE, SPACE } from '../../../theme/tokens';

export function Citations({
  items,
  plan,
}: {
  items: RecordItem[];
  plan: JourneyPlan;
}) {
  const { t } = useTranslation();
  const open = useOpenRecordItem();
  return (
    <View style={styles.chips}>
      {items.map(item => {
        const type = recordItemType(item);
        const dayIndex = dayIndexOfItem(item, plan);
        const day =
          dayIndex !== null && t('common.day', { number: dayIndex + 1 });
        return (
          <Touch key={item.id} onPress={() => open(item)} style={styles.chip}>
            <Tag
              tone="amber"
              icon={RECORD_ICONS[type]}
              label={joinFacts(t(`record.type.${type}`), day)}
            />
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    marginBottom: -SPACE.xs,
  },
});
