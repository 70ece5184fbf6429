import { useEffect, useEffectEvent, useState } from 'react';
import { launch } from '../actions/launch';
import { sweepPhotos } from '../actions/photoFiles';
import type { Runtime } from '../actions/runtime';
import { failureReason, type FailureReason } from '../domain/failure';

export function useLaunch(app: Runtime, onReady?: (app: Runtime) => void) {
  const [ready, setReady] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);

  const finish = useEffectEvent(() => {
    setReady(true);
    void sweepPhotos(app);
    onReady?.(app);
  });

  useEffect(() => {
    if (ready || failure) return;
    launch(app).then(
      () => finish(),
      error => setFailure(failureReason(error)),
    );
  }, [app, ready, failure]);

  return { ready, failure, retry: () => setFailure(null) };
}
