import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ANDROID_MAIN, elements } from './androidProject';
import {
  differences,
  filesUnder,
  OUTPUT,
  parseFile,
  type Platform,
  PLATFORMS,
  readXml,
  runNode,
  unless,
} from './tools';

const PERMISSIONS = [
  'INTERNET',
  'CAMERA',
  'RECORD_AUDIO',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
].map(name => `android.permission.${name}`);

const librarySchema = z.object({
  root: z.string(),
  platforms: z.object({
    android: z.object({ sourceDir: z.string() }).nullable(),
    ios: z.object({ podspecPath: z.string() }).nullable(),
  }),
});
type Library = z.infer<typeof librarySchema>;

const configSchema = z.object({
  dependencies: z.record(z.string(), librarySchema),
});
const lockSchema = z.object({
  packages: z.record(z.string(), z.object({ dev: z.boolean().optional() })),
});
const packageSchema = z.object({
  codegenConfig: z
    .object({ name: z.string(), includesGeneratedCode: z.boolean().optional() })
    .optional(),
});

/** Indirect ones count too: autolinking skips them, and the app crashes on their import. */
function installedNativeLibraries(): string[] {
  const { packages } = lockSchema.parse(
    parseFile('package-lock.json', JSON.parse),
  );
  return Object.entries(packages)
    .filter(([folder, { dev }]) => !dev && existsSync(folder))
    .map(([folder]) => path.resolve(folder))
    .filter(folder => path.basename(folder) !== 'react-native')
    .filter(folder =>
      readdirSync(folder).some(file => file.endsWith('.podspec')),
    );
}

/** What Gradle's manifest merger would leave, short of the libraries that come from Maven. */
function mergedPermissions(libraries: Library[]): string[] {
  const requests = libraries
    .flatMap(({ platforms: { android } }) =>
      android ? `${android.sourceDir}/src/main` : [],
    )
    .concat(ANDROID_MAIN)
    .map(folder => `${folder}/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(file => elements(readXml(file), 'uses-permission'));
  // The app's manifest comes last, so its word on a permission stands.
  const byName = new Map(
    requests.map(request => [
      request.getAttribute('android:name') ?? '',
      request,
    ]),
  );
  return [...byName]
    .filter(([, request]) => request.getAttribute('tools:node') !== 'remove')
    .map(([name]) => name);
}

async function codegenProblems(libraries: Library[], platform: Platform) {
  const folder = path.join(OUTPUT, `codegen-${platform}`);
  await runNode('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
    '--forceOutputPath',
  ]);
  const generated = filesUnder(folder).flatMap(file =>
    path.relative(folder, file).split(/[\\/.]/),
  );
  return libraries.flatMap(({ root }) => {
    const { codegenConfig: spec } = packageSchema.parse(
      parseFile(`${root}/package.json`, JSON.parse),
    );
    if (!spec || spec.includesGeneratedCode) return [];
    return unless(
      generated.includes(spec.name),
      `Codegen wrote nothing for ${spec.name} on ${platform}.`,
    );
  });
}

export async function checkLinking(): Promise<string[]> {
  const config = await runNode('react-native/cli.js', ['config']);
  const libraries = Object.values(
    configSchema.parse(JSON.parse(config)).dependencies,
  );
  const installed = installedNativeLibraries();
  const problems = differences(
    'Android permissions',
    mergedPermissions(libraries),
    PERMISSIONS,
  );
  for (const platform of PLATFORMS) {
    const linked = libraries.filter(library => library.platforms[platform]);
    problems.push(
      ...differences(
        `Linked on ${platform}`,
        linked.map(library => library.root),
        installed,
      ),
      ...(await codegenProblems(linked, platform)),
    );
  }
  return problems;
}
