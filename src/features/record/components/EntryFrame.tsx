import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_ICONS } from '../../../components/record/recordIcons';
import { AppText, TextGrowthLimit } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import type { RecordItem } from '../../../domain/record';
import { recordItemType } from '../../../domain/recordItemType';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { joinFacts } from '../../../i18n/joinFacts';
import { SIZE, SPACE } from '../../../theme/tokens';
import { BAR_TEXT_GROWTH } from '../../../theme/typography';
import type { Entry } from '../recordDays';

export interface EntryProps {
  entry: Entry;
  onOpen: (item: RecordItem) => void;
  onMenu: (items: RecordItem[]) => unknown;
}

interface Props extends EntryProps {
  /** The item that the card shows and opens. */
  item: RecordItem;
  /** Said after the kind of entry. */
  remark?: string | false;
  children: ReactNode;
  /** Controls of its own, which lie outside what opens the entry. */
  actions?: ReactNode;
}

/** What every card of the record shares: its kind, its time and its menu. */
export function EntryFrame({
  entry: { items, isFollowUp },
  item,
  remark,
  children,
  actions,
  onOpen,
  onMenu,
}: Props) {
  const { t } = useTranslation();
  const type = recordItemType(item, items.length);
  const name = isFollowUp ? t('record.followUp') : t(`record.type.${type}`);
  const time = formatDate(items[0].localTime, 'time', useSetting('uiLang'));
  const openMenu = () => onMenu(items);

  return (
    <Block
      flush
      surface={item.kind === 'reflection' ? 'paper' : 'plain'}
      style={styles.card}
    >
      <Touch
        onPress={() => onOpen(item)}
        onLongPress={openMenu}
        style={styles.face}
      >
        <View style={styles.top}>
          <Glyph icon={RECORD_ICONS[type]} size={16} color="muted" />
          <View style={styles.facts}>
            <TextGrowthLimit value={BAR_TEXT_GROWTH}>
              <AppText variant="caption" numberOfLines={2} style={styles.kind}>
                {joinFacts(name, remark)}
              </AppText>
              <AppText variant="caption">{time}</AppText>
            </TextGrowthLimit>
          </View>
        </View>
        {children}
      </Touch>
      <Touch
        aria-label={t('record.actionsFor', { name: joinFacts(name, time) })}
        onPress={openMenu}
        style={styles.menu}
      >
        <Glyph icon={Ellipsis} size={18} color="muted" />
      </Touch>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Block>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  card: { marginTop: 10 },
  face: { gap: SPACE.s, padding: PADDING },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingRight: SIZE.touch - PADDING,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  kind: { maxWidth: '100%' },
  menu: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { gap: SPACE.s, padding: PADDING, paddingTop: 0 },
});
