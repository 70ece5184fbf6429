import { unless } from './tools';

const SHIPPED =
  /^(src\/|contract\/|node_modules\/|(index\.js|app\.json|package\.json)$)/;
const TEST_CODE = /^(src|contract)\/.*(__tests__\/|\.test\.)/;
const BROWSER_ONLY = /node_modules\/(react-native-web|react-dom)\//;

/** `modules` are the bundle's files, relative to the repository. */
export const contentProblems = (modules: string[]) => [
  ...modules
    .filter(
      file =>
        !SHIPPED.test(file) || TEST_CODE.test(file) || BROWSER_ONLY.test(file),
    )
    .map(file => `${file} must not ship.`),
  ...unless(
    modules.some(file => file.startsWith('node_modules/intl-pluralrules/')),
    'Hermes has no plural rules: import intl-pluralrules.',
  ),
];
