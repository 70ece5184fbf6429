import {
  cpSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ANDROID_MAIN, checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';
import { readText } from './tools';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const GRADLE = 'android/app/build.gradle';
const INFO = 'ios/Temavia/Info.plist';
const PROJECT = 'ios/Temavia.xcodeproj/project.pbxproj';

let root: string;

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'temavia-'));
  for (const part of [
    ANDROID_MAIN,
    GRADLE,
    'ios/Temavia',
    'ios/Temavia.xcodeproj',
    'ios/Temavia.xcconfig',
    'ios/apply-settings.sh',
  ]) {
    cpSync(part, path.join(root, part), { recursive: true });
  }
  for (const part of ['node_modules', 'scripts']) {
    symlinkSync(path.resolve(part), path.join(root, part), 'junction');
  }
});

afterEach(() => rmSync(root, { recursive: true }));

const check = () => [...checkAndroidProject(root), ...checkIosProject(root)];

function edit(file: string, from: string | RegExp, to: string) {
  writeFileSync(path.join(root, file), readText(file).replace(from, to));
}

test('both projects are whole', () => {
  expect(check()).toEqual([]);
});

test.each([
  ['@mipmap/gone', MANIFEST, '@mipmap/ic_launcher', '@mipmap/gone'],
  ['Gone.kt', MANIFEST, '.MainActivity', '.Gone'],
  ['backups', MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
  ['plain http', MANIFEST, '${usesCleartextTraffic}', 'true'],
  ['Gone.otf', GRADLE, 'Pretendard-Bold.otf', 'Gone.otf'],
  ['Gone.imageset', INFO, 'LaunchMark', 'Gone'],
  ['NSContactsUsageDescription', INFO, 'NSCamera', 'NSContacts'],
  ['ko.lproj', 'ios/Temavia/ko.lproj/InfoPlist.strings', /.*\n/, ''],
  ['Gone.swift', PROJECT, 'Temavia/AppDelegate.swift', 'Temavia/Gone.swift'],
  ['never defines', PROJECT, /.*SceneDelegate.swift in Sources.*\n/, ''],
])('reports %s', (problem, file, from, to) => {
  edit(file, from, to);
  expect(check().join('\n')).toContain(problem);
});

test.each([
  [MANIFEST, '</queries>'],
  [INFO, '</array>'],
  [PROJECT, ');'],
])('names %s when it does not parse', (file, lost) => {
  edit(file, lost, '');
  expect(check).toThrow(`${path.basename(file)} does not parse`);
});
