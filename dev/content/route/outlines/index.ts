import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

/** Three ways to frame the same week of field methods. */
export const OUTLINES = { en, zh, ja, ko, fr, de };
