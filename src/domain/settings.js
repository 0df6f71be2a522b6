import {z} from 'zod';

export const LANGUAGES = ['en', 'de'];
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];
export const DELAY_UNITS = ['ms', 's'];

/** A missing or invalid stored value takes its default. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  delayUnit: z.enum(DELAY_UNITS).catch('ms'),
  hasCrashReportConsent: z.boolean().catch(false),
  technicianName: z.string().catch(''),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** @param {string[]} languageTags BCP 47 tags, most preferred first. */
export const findSupportedLanguage = languageTags =>
  languageTags
    .map(tag => tag.split('-')[0])
    .find(language => LANGUAGES.includes(language)) ?? LANGUAGES[0];
