import {
  languagePairSchema,
  languageSchema,
  profileSchema,
  type Language,
} from '@temavia/contract';
import { z } from 'zod';

/** Each field falls back alone, so one unreadable value costs no other. */
function settingsSchema(deviceLanguage: Language) {
  return z.object({
    uiLang: languageSchema.catch(deviceLanguage),
    nativeLang: languageSchema.catch(deviceLanguage),
    profile: profileSchema.catch('student'),
    onboarded: z.boolean().catch(false),
    translatePair: languagePairSchema.nullable().catch(null),
    /** Countries whose language Translate has already said it lacks. */
    toldLanguageMissing: z.array(z.string()).catch([]),
  });
}

export type Settings = z.infer<ReturnType<typeof settingsSchema>>;

function parseObject(json: string | null): object {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

export function parseSettings(
  json: string | null,
  deviceLanguage: Language,
): Settings {
  return settingsSchema(deviceLanguage).parse(parseObject(json));
}
