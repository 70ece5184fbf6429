// All that can be proved of the phone builds without their SDKs.
// `npm run check:native -- android ios` runs only the checks named.
import { rm } from 'node:fs/promises';
import { checkAndroidProject } from './native/androidProject';
import { checkBundle } from './native/bundle';
import { checkIosProject } from './native/iosProject';
import { checkLinking } from './native/linking';
import { OUTPUT, runNode } from './native/tools';

/** A check returns the problems that it found, or throws. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  patches: async () => {
    await runNode('patch-package', ['--error-on-fail', '--error-on-warn']);
    return [];
  },
  android: () => checkAndroidProject('.'),
  ios: () => checkIosProject('.'),
  linking: checkLinking,
  'android-bundle': () => checkBundle('android'),
  'ios-bundle': () => checkBundle('ios'),
};

async function problemsOf(name: string): Promise<string[]> {
  const check = CHECKS[name];
  if (!check) return [`The checks are ${Object.keys(CHECKS).join(', ')}.`];
  try {
    return await check();
  } catch (error) {
    return [String(error)];
  }
}

const named = process.argv.slice(2);
await rm(OUTPUT, { recursive: true, force: true });

for (const name of named.length > 0 ? named : Object.keys(CHECKS)) {
  const problems = await problemsOf(name);
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
