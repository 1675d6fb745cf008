import { z } from 'zod';

import { verbIdSchema } from '../../services/contentSchemas';
import { customSelectionShape, PRESET_IDS } from '../conjugation/presets';
import { ALL_VERBS_SOURCE, sourceSchema } from '../organizer/sources';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';

export const THEMES = ['system', 'light', 'dark'];
export const CARD_SIZES = ['small', 'medium', 'full'];
export const CONJUGATION_MODES = ['tense', 'person'];
export const REPEAT_COUNTS = [1, 2, 3, 4, 5];
export const GAP_SECONDS = [0, 1, 2, 3, 4, 5];
export const SPEEDS = [0.75, 1, 1.25];
export const DAILY_NEW_LIMITS = [5, 10, 20, 40];

// Each field falls back on its own, so that one invalid value does not reset the others.
export const settingsSchema = z.object({
  uiLanguage: z.enum(LANGUAGES).nullable().catch(null),
  translationLanguage: z.enum(LANGUAGES).catch(FALLBACK_LANGUAGE),
  theme: z.enum(THEMES).catch('system'),
  defaultPresetId: z.enum(PRESET_IDS).catch('esencial'),
  ...customSelectionShape,
  subtitles: z.boolean().catch(true),
  hideTranslations: z.boolean().catch(false),
  hideExamples: z.boolean().catch(false),
  repeatCount: z.literal(REPEAT_COUNTS).catch(1),
  gapSeconds: z.literal(GAP_SECONDS).catch(1),
  speed: z.literal(SPEEDS).catch(1),
  dailyNewLimit: z.literal(DAILY_NEW_LIMITS).catch(10),
  cardSize: z.enum(CARD_SIZES).catch('medium'),
  conjugationMode: z.enum(CONJUGATION_MODES).catch('tense'),
  homeVerbId: verbIdSchema.nullable().catch(null),
  homePresetId: z.enum(PRESET_IDS).nullable().catch(null),
  homeSource: sourceSchema.catch(ALL_VERBS_SOURCE),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});
