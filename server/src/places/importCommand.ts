import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseConfig } from '../config';
import { migrate } from '../database';
import { ImportError } from './import/entries';
import { fileSource } from './import/fileSource';
import { importSources, removeSources } from './import/importSources';
import { loadedSources } from './import/loadedSources';
import { isUrl } from './import/openFiles';
import { withTerminalReport } from './import/terminalReport';

const USAGE = `Loads the gazetteer of the database at DATABASE_URL.

  npm run places:import -- [--skip-bad-rows] [--replace] FILE_OR_URL…
  npm run places:import -- --list
  npm run places:import -- --remove SOURCE…

Files are GeoNames dumps, OpenStreetMap as geojsonseq, or tables with the
columns name, lat and lon: plain, .gz or .zip, in any order.

  --skip-bad-rows  Load the good rows of a file that has bad ones
  --replace        Replace a source of the same name from another folder
  --list           Show the loaded sources
  --remove         Delete sources by name`;

async function run() {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'skip-bad-rows': { type: 'boolean' },
      replace: { type: 'boolean' },
      list: { type: 'boolean' },
      remove: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (flags.help) return console.log(USAGE);
  if (Boolean(flags.list) === positionals.length > 0) throw new Error(USAGE);

  const { databaseUrl } = parseConfig(process.env);
  await migrate(databaseUrl);
  if (flags.list) return console.table(await loadedSources(databaseUrl));
  if (flags.remove) {
    await removeSources(databaseUrl, positionals);
  } else {
    // npm runs scripts from the package's folder, not from where they were typed.
    const typedIn = process.env.INIT_CWD ?? '';
    const sources = positionals.map(location =>
      fileSource(isUrl(location) ? location : resolve(typedIn, location)),
    );
    await withTerminalReport(report =>
      importSources(databaseUrl, sources, {
        ...report,
        skipBadRows: flags['skip-bad-rows'],
        replace: flags.replace,
      }),
    );
  }
  console.log('Done. A running server answers from the new data at once.');
}

try {
  await run();
} catch (error) {
  console.error((error as Error).message || error);
  if (error instanceof ImportError) console.error('Nothing was changed.');
  process.exitCode = 1;
}
