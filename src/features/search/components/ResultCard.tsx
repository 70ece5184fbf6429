import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_ICONS } from '../../../components/record/recordIcons';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { AppText } from '../../../components/ui/AppText';
import { Block } from '../../../components/ui/Block';
import { Glyph } from '../../../components/ui/Glyph';
import { IconTile } from '../../../components/ui/IconTile';
import { Touch } from '../../../components/ui/Touch';
import { citySeed } from '../../../domain/cover';
import type { Journey } from '../../../domain/entities';
import { useSetting } from '../../../hooks/useRuntime';
import { formatDate, formatTripDates } from '../../../i18n/formatDate';
import type { Found } from '../../../storage/search';
import { coverColor, RADIUS, SPACE } from '../../../theme/tokens';
import { tellingPassages } from '../passages';
import { MarkedText } from './MarkedText';

interface Props {
  item: Found;
  /** The journey that it is or belongs to. None for Unfiled. */
  journey?: Journey;
  words: string[];
  onOpen: (item: Found) => void;
}

function Emblem({ item }: { item: Found }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'journey':
      return (
        <View
          style={[
            styles.emblem,
            { backgroundColor: coverColor(citySeed(item)) },
          ]}
        >
          <Glyph icon={Route} color="onCover" />
        </View>
      );
    case 'photo':
      return (
        <StoredPhoto
          path={item.thumbnailPath}
          label={t('record.type.keptPhoto')}
          style={styles.emblem}
        />
      );
    case 'stop':
      return <IconTile icon={MapPin} />;
    case 'translation':
      return <IconTile icon={RECORD_ICONS.translation} tone="neutral" />;
    case 'reflection':
      return <IconTile icon={RECORD_ICONS.note} tone="amber" />;
  }
}

export const ResultCard = memo(function ResultCard({
  item,
  journey,
  words,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const uiLang = useSetting('uiLang');
  const { title, detail, detailWords } = tellingPassages(item, journey, words);
  const when =
    'localTime' in item
      ? formatDate(item.localTime, 'full', uiLang)
      : journey && formatTripDates(journey, uiLang);

  return (
    <Touch onPress={() => onOpen(item)} style={styles.target}>
      <Block
        surface={item.kind === 'reflection' ? 'paper' : 'plain'}
        style={styles.card}
      >
        <Emblem item={item} />
        <View style={styles.words}>
          {title && (
            <MarkedText
              {...title}
              words={words}
              weight="semibold"
              numberOfLines={3}
            />
          )}
          {detail && (
            <MarkedText
              {...detail}
              words={detailWords}
              variant="small"
              numberOfLines={3}
            />
          )}
          <View style={styles.origin}>
            {item.kind !== 'journey' && (
              <MarkedText
                text={journey?.city ?? t('common.unfiled')}
                words={journey ? words : []}
                variant="caption"
                weight="semibold"
                style={styles.fact}
              />
            )}
            <AppText variant="caption" style={styles.fact}>
              {when}
            </AppText>
          </View>
        </View>
      </Block>
    </Touch>
  );
});

const styles = StyleSheet.create({
  target: { marginTop: SPACE.s },
  card: { flexDirection: 'row', gap: SPACE.m, padding: SPACE.m },
  emblem: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1, gap: 2 },
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    marginTop: 2,
  },
  fact: { maxWidth: '100%' },
});
