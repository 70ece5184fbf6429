import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

/** A week of field methods that suit any topic, each day building on the last. */
export const ANY_TOPIC = { en, zh, ja, ko, fr, de };
