import type { PlannedPlace } from '@temavia/contract';
import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/ui/Button';
import { joinFacts } from '../../../../i18n/joinFacts';
import { SIZE, SPACE } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';

interface Props {
  stopId: string;
  place: PlannedPlace;
}

export const StopTools = memo(function StopTools({ stopId, place }: Props) {
  const { t } = useTranslation();
  const { write, askCamera, openInMaps } = useRouteScope();
  return (
    <View style={styles.tools}>
      <IconButton
        icon={PencilLine}
        label={joinFacts(t('route.stop.writeNote'), place.name)}
        onPress={() => write({ stopId })}
      />
      <IconButton
        icon={Camera}
        label={joinFacts(t('route.stop.askCamera'), place.name)}
        onPress={() => askCamera(stopId)}
      />
      <IconButton
        icon={Navigation}
        label={joinFacts(t('route.stop.openInMaps'), place.name)}
        onPress={() => openInMaps(place)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The gaps give way on a narrow phone, so that Visited stays on the same line.
  tools: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 2,
    maxWidth: 3 * SIZE.touch + 2 * SPACE.s,
  },
});
