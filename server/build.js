import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    importPlaces: 'src/places/importCommand.ts',
    checkModel: 'src/modelCheck/command.ts',
  },
  // As deep as src/, so that ../migrations and ../assets are found from both.
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  // The contract is TypeScript source, so it alone is compiled in.
  packages: 'external',
  alias: { '@temavia/contract': '../contract/src/index.ts' },
  // Otherwise the contract is compiled with the app's settings.
  tsconfig: 'tsconfig.json',
  logLevel: 'warning',
});
