import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moveStop,
  pinStop,
  removeStop,
  type StopRef,
} from '../../actions/stops';
import { confirm } from '../../components/popups/dialogs';
import type { Stop } from '../../domain/entities';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';

export type StopEdits = ReturnType<typeof useStopEdits>;

export function useStopEdits() {
  const { t } = useTranslation();
  const move = useAction(moveStop);

  const remove = useAction(async (app, stop: Stop) => {
    const agreed = await confirm({
      title: t('route.removal.title'),
      message: t('route.removal.message', { name: stop.placeName }),
      confirmLabel: t('route.removal.confirm'),
      destructive: true,
    });
    if (agreed) await removeStop(app, stop);
  });

  const findPin = useAction(async (app, stop: StopRef) => {
    const outcome = await pinStop(app, stop);
    if (outcome.ok) {
      showToast(t(`route.pin.${outcome.value ? 'pinned' : 'unknown'}`));
    } else if (outcome.failure) {
      const why = outcome.failure === 'offline' ? 'offline' : 'failed';
      showToast(t(`route.pin.${why}`), 'failed');
    }
  });

  return useMemo(() => ({ move, remove, findPin }), [move, remove, findPin]);
}
