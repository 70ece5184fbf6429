import path from 'node:path';
import { parse, parseOpenStep } from 'plist';
import { z } from 'zod';
import { FONT_FILES, LOCALES } from './expected';
import {
  captures,
  differences,
  filesUnder,
  missingFiles,
  parseFile,
  readXml,
} from './tools';
import { readXcodeProject } from './xcodeProject';

const PERMISSION_TEXTS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
  // Never asked for. The App Store wants it because the file and share libraries link Photos.
  'NSPhotoLibraryUsageDescription',
];

const infoSchema = z.looseObject({
  CFBundleLocalizations: z.array(z.string()),
  NSAppTransportSecurity: z.object({
    NSAllowsArbitraryLoads: z.literal(false),
  }),
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.looseObject({}),
  UILaunchScreen: z.object({
    UIColorName: z.string(),
    UIImageName: z.string(),
  }),
});
const stringsSchema = z.record(z.string(), z.string().min(1));

const permissionTextProblems = (file: string, texts: object) =>
  differences(
    file,
    Object.keys(texts).filter(key => key.endsWith('UsageDescription')),
    PERMISSION_TEXTS,
  );

const imagesNamedIn = (catalog: string) =>
  filesUnder(catalog)
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file =>
      captures(
        JSON.stringify(parseFile(file, JSON.parse)),
        /"filename":"(.+?)"/g,
      ).map(image => path.join(path.dirname(file), image)),
    );

export function checkIosProject(root: string): string[] {
  const ios = path.join(root, 'ios');
  const app = path.join(ios, 'Temavia');
  const catalog = path.join(app, 'Images.xcassets');
  const project = readXcodeProject(ios);
  const info = parseFile(`${app}/Info.plist`, text =>
    infoSchema.parse(parse(text)),
  );
  parseFile(`${app}/PrivacyInfo.xcprivacy`, text => parse(text));
  filesUnder(`${ios}/Temavia.xcodeproj/xcshareddata/xcschemes`).forEach(
    readXml,
  );

  const bundled = (ending: string) =>
    project.resources.filter(file => file.endsWith(ending));
  const translations = LOCALES.map(locale =>
    path.join(app, `${locale}.lproj/InfoPlist.strings`),
  );
  const sceneDelegates = captures(
    JSON.stringify(info.UIApplicationSceneManifest),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );

  return [
    ...project.undefinedIds.map(id => `The Xcode project never defines ${id}.`),
    ...missingFiles([
      ...project.files,
      ...imagesNamedIn(catalog),
      ...sceneDelegates.map(name => `${app}/${name}.swift`),
      `${catalog}/${info.UILaunchScreen.UIColorName}.colorset`,
      `${catalog}/${info.UILaunchScreen.UIImageName}.imageset`,
    ]),
    ...differences(
      'Compiled sources',
      project.sources,
      filesUnder(app).filter(file => file.endsWith('.swift')),
    ),
    ...differences(
      'Bundled fonts',
      bundled('.otf').map(file => path.basename(file)),
      FONT_FILES,
    ),
    ...differences('UIAppFonts', info.UIAppFonts, FONT_FILES),
    ...differences('Languages', info.CFBundleLocalizations, LOCALES),
    ...differences('Bundled translations', bundled('.strings'), translations),
    ...permissionTextProblems('Info.plist', info),
    ...translations.flatMap(file =>
      permissionTextProblems(
        file,
        parseFile(file, text => stringsSchema.parse(parseOpenStep(text))),
      ),
    ),
  ];
}
