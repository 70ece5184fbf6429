import { Presets, SingleBar } from 'cli-progress';
import type { ImportOptions, Tally } from './importSources';

const BAD_ROWS_SHOWN = 50;

const LABELS: Record<keyof Tally, [one: string, many: string]> = {
  city: ['city', 'cities'],
  region: ['region', 'regions'],
  translation: ['translated name', 'translated names'],
  place: ['place', 'places'],
  bad: ['bad row skipped', 'bad rows skipped'],
};

function describeTally(tally: Tally): string {
  return (Object.keys(LABELS) as (keyof Tally)[])
    .filter(type => tally[type] > 0)
    .map(type => {
      const [one, many] = LABELS[type];
      return `${tally[type].toLocaleString('en')} ${tally[type] === 1 ? one : many}`;
    })
    .join(', ');
}

/** Runs an import with a progress bar for each source, its bad rows and its totals. */
export async function withTerminalReport(
  runImport: (report: ImportOptions) => Promise<void>,
): Promise<void> {
  let bar: SingleBar | undefined;
  let badRows = 0;

  function stopBar() {
    bar?.stop();
    bar = undefined;
  }

  const report: ImportOptions = {
    onProgress({ name }, share, activity = 'Loading') {
      if (!bar) {
        bar = new SingleBar(
          {
            format: '{bar} {percentage}% {activity} {name}',
            barsize: 24,
            clearOnComplete: true,
            noTTYOutput: true,
            notTTYSchedule: 5000,
            linewrap: true,
          },
          Presets.shades_classic,
        );
        bar.start(1, share, { name, activity });
      }
      bar.update(share, { activity });
    },
    onBadRow({ file, line, problem }) {
      badRows += 1;
      if (badRows > BAD_ROWS_SHOWN) return;
      stopBar();
      console.error(`${file}:${line}: ${problem}`);
    },
    onRead({ name }, tally) {
      stopBar();
      badRows = 0;
      console.log(`${name}: ${describeTally(tally)}`);
    },
  };
  await runImport(report).finally(stopBar);
}
