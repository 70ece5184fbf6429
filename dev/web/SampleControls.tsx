import type { Runtime } from '../../src/actions/runtime';
import { samplePlan, storeSamples } from '../samples';

export function SampleControls({ app }: { app: Runtime }) {
  return (
    <>
      <h2>Samples</h2>
      <button onClick={() => storeSamples(app, samplePlan())}>
        Add sample journeys
      </button>
    </>
  );
}
