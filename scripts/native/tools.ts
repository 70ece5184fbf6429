import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = path.resolve('.output/native');

export const { resolve: resolveModule } = createRequire(import.meta.url);

export function run(program: string, args: string[], env = {}) {
  const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
  return new Promise<string>((resolve, reject) =>
    execFile(program, args, options, (error, stdout) =>
      error ? reject(new Error(error.message + stdout)) : resolve(stdout),
    ),
  );
}

export const runNode = (module: string, args: string[], env = {}) =>
  run(process.execPath, [resolveModule(module), ...args], env);

export const readText = (file: string) => readFileSync(file, 'utf8');

export function parseFile<T>(file: string, parse: (text: string) => T): T {
  try {
    return parse(readText(file));
  } catch (error) {
    throw new Error(`${file} does not parse. ${error}`);
  }
}

export const readXml = (file: string) =>
  parseFile(file, text =>
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      text,
      'text/xml',
    ),
  );

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, capture = '']) => capture);

export const missingFiles = (files: string[]) =>
  files
    .filter(file => !existsSync(file))
    .map(file => `${file} is named but does not exist.`);

export const unless = (holds: boolean, problem: string) =>
  holds ? [] : [problem];

export const differences = (
  what: string,
  actual: readonly string[],
  expected: readonly string[],
) => [
  ...expected.flatMap(item =>
    unless(actual.includes(item), `${what}: ${item} is missing.`),
  ),
  ...actual.flatMap(item =>
    unless(expected.includes(item), `${what}: ${item} is not expected.`),
  ),
];
