import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SavingToChip } from '../../../components/journey/SavingToChip';
import { Tag } from '../../../components/ui/Tag';
import { Touch } from '../../../components/ui/Touch';
import { joinFacts } from '../../../i18n/joinFacts';
import { SIZE, SPACE } from '../../../theme/tokens';
import type { ShotTarget } from '../useShotTarget';
import type { TextScript } from '../useTextScript';

interface Props {
  target: ShotTarget;
  script: TextScript;
}

/** How the next photo will be read, and where it will go. */
export function ShotChips({ target: { stop, leaveStop }, script }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      <Touch
        aria-label={joinFacts(t('camera.script.title'), script.name)}
        onPress={script.change}
        style={[styles.chip, styles.leading]}
      >
        <Tag icon={ScanText} trailingIcon={ChevronDown} label={script.name} />
      </Touch>
      <SavingToChip />
      {stop && (
        <Touch
          aria-label={t('camera.leaveStop', { place: stop.placeName })}
          onPress={leaveStop}
          style={styles.chip}
        >
          <Tag
            tone="blue"
            icon={MapPin}
            trailingIcon={X}
            label={stop.placeName}
          />
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
    pointerEvents: 'box-none',
  },
  chip: { flexShrink: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  leading: { marginRight: 'auto' },
});
