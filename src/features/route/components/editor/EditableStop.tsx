import { isPinned } from '@temavia/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pinJobKey } from '../../../../actions/stops';
import { AppText } from '../../../../components/ui/AppText';
import { Rule } from '../../../../components/ui/Block';
import { Button, IconButton } from '../../../../components/ui/Button';
import { Disc } from '../../../../components/ui/Disc';
import type { Stop } from '../../../../domain/entities';
import { useJob } from '../../../../hooks/useRuntime';
import { SPACE } from '../../../../theme/tokens';
import { useRouteScope } from '../../routeScope';
import { slotState } from '../../slotState';
import type { StopEdits } from '../../useStopEdits';

interface Props {
  number: number;
  stop: Stop;
  startsRoute: boolean;
  endsRoute: boolean;
  edits: StopEdits;
}

export const EditableStop = memo(function EditableStop({
  number,
  stop,
  startsRoute,
  endsRoute,
  edits,
}: Props) {
  const { t } = useTranslation();
  const { lang } = useRouteScope();
  const pinning = useJob(pinJobKey(stop.id));
  const name = stop.placeName;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.place}>
          <Disc number={number} state={slotState({ stop })} />
          <View style={styles.words}>
            <AppText variant="small" weight="semibold" lang={lang}>
              {name}
            </AppText>
            {stop.addedByLearner && !isPinned(stop) && (
              <Button
                compact
                look="link"
                icon={MapPin}
                label={t('route.pin.find')}
                busy={pinning.running}
                onPress={() => edits.findPin(stop)}
                style={styles.findPin}
              />
            )}
          </View>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={ArrowUp}
            label={t('route.edit.up', { name })}
            disabled={startsRoute}
            onPress={() => edits.move(stop, -1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('route.edit.down', { name })}
            disabled={endsRoute}
            onPress={() => edits.move(stop, 1)}
          />
          <IconButton
            icon={Trash}
            look="danger"
            label={t('route.edit.remove', { name })}
            onPress={() => edits.remove(stop)}
          />
        </View>
      </View>
      <Rule />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
  },
  place: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: { flex: 1 },
  findPin: { alignSelf: 'flex-start' },
  buttons: { flexDirection: 'row', gap: SPACE.xs },
});
