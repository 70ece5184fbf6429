import type { Localized } from '../../localized';
import type { en } from '../en';
import { camera } from './camera';
import { common } from './common';
import { compare } from './compare';
import { library } from './library';
import { newJourney } from './newJourney';
import { onboarding } from './onboarding';
import { record } from './record';
import { reflection } from './reflection';
import { report } from './report';
import { route } from './route';
import { search } from './search';
import { settings } from './settings';
import { translate } from './translate';

export const ja: Localized<typeof en, 'other'> = {
  camera,
  common,
  compare,
  library,
  newJourney,
  onboarding,
  record,
  reflection,
  report,
  route,
  search,
  settings,
  translate,
};
