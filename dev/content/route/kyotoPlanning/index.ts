import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

/** Urban planning in Kyoto: one lesson for each of its first three districts. */
export const KYOTO_PLANNING = { en, zh, ja, ko, fr, de };
