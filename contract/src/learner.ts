import { z } from 'zod';

export const LANGUAGES = ['en', 'zh', 'ja', 'ko', 'fr', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const PROFILES = [
  'student',
  'researcher',
  'creator',
  'lifelong',
] as const;
export const profileSchema = z.enum(PROFILES);
export type Profile = z.infer<typeof profileSchema>;
