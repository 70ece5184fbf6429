import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { contentProblems } from './bundleContents';
import { findHermesGaps } from './hermesGaps';
import {
  OUTPUT,
  parseFile,
  type Platform,
  readText,
  resolveModule,
  run,
  runNode,
  unless,
} from './tools';

const ANDROID_BYTECODE_LIMIT = 5_250_000;
const SERVER_URL = 'https://temavia.invalid';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** Bundles and compiles with the flags of React Native's Gradle plugin. */
async function buildRelease(platform: Platform) {
  const bundle = path.join(OUTPUT, `${platform}.bundle`);
  mkdirSync(OUTPUT, { recursive: true });
  await runNode(
    'react-native/cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      '--max-workers=2',
    ],
    { TEMAVIA_SERVER_URL: SERVER_URL },
  );
  await run(
    resolveModule(`hermes-compiler/hermesc/${HERMESC[process.platform]}`),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bundle}.hbc`,
      bundle,
    ],
  );
  const { sources } = sourceMapSchema.parse(
    parseFile(`${bundle}.map`, JSON.parse),
  );
  return {
    code: readText(bundle),
    bytes: statSync(`${bundle}.hbc`).size,
    modules: sources
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}

export async function checkBundle(platform: Platform): Promise<string[]> {
  const { code, bytes, modules } = await buildRelease(platform);
  console.log(`     ${platform}: ${megabytes(bytes)} of bytecode`);
  return [
    ...contentProblems(modules),
    ...modules
      .filter(
        file => !file.includes('node_modules/') && /\.[jt]sx?$/.test(file),
      )
      .flatMap(file => findHermesGaps(file, readText(file))),
    ...unless(
      code.includes(SERVER_URL),
      "The server's address did not reach the bundle.",
    ),
    ...unless(
      platform !== 'android' || bytes < ANDROID_BYTECODE_LIMIT,
      `The bytecode must stay below ${megabytes(ANDROID_BYTECODE_LIMIT)}.`,
    ),
  ];
}
