import { useActionState } from 'react';
import type { Runtime } from '../../src/actions/runtime';
import { seedLargeLibrary, seedSampleLibrary } from '../samples';

function SeedButton({ label, seed }: { label: string; seed(): Promise<void> }) {
  const [failure, add, adding] = useActionState(
    () => seed().then(() => '', String),
    '',
  );
  return (
    <form action={add}>
      <button disabled={adding}>{adding ? 'Adding…' : label}</button>
      {failure && <p role="alert">{failure}</p>}
    </form>
  );
}

export function SampleControls({ app }: { app: Runtime }) {
  return (
    <>
      <h2>Samples</h2>
      <p>Model-written. Erase all data in Settings removes them.</p>
      <SeedButton
        label="Add sample journeys"
        seed={() => seedSampleLibrary(app)}
      />
      <SeedButton
        label="Add 500 journeys"
        seed={() =>
          seedLargeLibrary(app, { journeys: 500, recordItems: 20_000 })
        }
      />
    </>
  );
}
