import path from 'node:path';
import type { Document } from '@xmldom/xmldom';
import { FONT_FILES, LOCALES } from './expected';
import {
  captures,
  differences,
  filesUnder,
  missingFiles,
  readText,
  readXml,
  unless,
} from './tools';

export const ANDROID_MAIN = 'android/app/src/main';

export const elements = (document: Document, tag: string) => [
  ...document.getElementsByTagName(tag),
];

/** A file under values/ defines many resources; any other file is one. */
function resourcesDefinedBy(file: string): string[] {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(file).name}`];
  return elements(readXml(file), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function missingResources(main: string): string[] {
  const defined = filesUnder(`${main}/res`).flatMap(resourcesDefinedBy);
  const isAppCompats = (name: string) => name.includes('/abc_');
  return filesUnder(main)
    .filter(file => file.endsWith('.xml'))
    .flatMap(file =>
      captures(readXml(file).toString(), /(@\w+\/[\w.]+)/g)
        .filter(name => !defined.includes(name) && !isAppCompats(name))
        .map(name => `${file} names ${name}, which does not exist.`),
    );
}

export function checkAndroidProject(root: string): string[] {
  const main = path.join(root, ANDROID_MAIN);
  const manifest = readXml(`${main}/AndroidManifest.xml`);
  const [application] = elements(manifest, 'application');
  const gradle = readText(path.join(root, 'android/app/build.gradle'));
  const [namespace = ''] = captures(gradle, /namespace "(.+)"/g);
  const classes = captures(manifest.toString(), /android:name="\.(\w+)"/g).map(
    name => path.join(main, 'java', ...namespace.split('.'), `${name}.kt`),
  );
  const gradleInputs = captures(gradle, /((?:node_modules|scripts)\/[^"']+)/g);
  const fonts = captures(gradle, /([\w-]+\.otf)/g);
  const locales = elements(
    readXml(`${main}/res/xml/locale_config.xml`),
    'locale',
  ).map(locale => locale.getAttribute('android:name') ?? '');

  return [
    ...missingResources(main),
    ...missingFiles(classes),
    ...missingFiles(gradleInputs.map(file => path.join(root, file))),
    ...differences('Fonts', fonts, FONT_FILES),
    ...differences('Languages', locales, LOCALES),
    ...unless(
      application?.getAttribute('android:allowBackup') === 'false' &&
        application.hasAttribute('android:dataExtractionRules'),
      'The manifest lets data into backups.',
    ),
    ...unless(
      application?.getAttribute('android:usesCleartextTraffic') !== 'true',
      'The manifest lets a release use plain http.',
    ),
  ];
}
