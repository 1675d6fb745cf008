import { z } from 'zod';

import { PERSONS } from '../../services/contentSchemas';

export const PRESET_IDS = ['yoTu', 'esencial', 'a1', 'a2', 'all', 'custom'];

const ESENCIAL_TENSE_IDS = ['present', 'preterite', 'imperfect', 'future', 'presentProgressive'];
const A1_TENSE_IDS = [...ESENCIAL_TENSE_IDS, 'presentPerfect', 'nearFuture', 'imperative'];
const A2_TENSE_IDS = [
  ...A1_TENSE_IDS,
  'presentSubjunctive',
  'conditional',
  'pluperfect',
  'futurePerfect',
];

const FIXED_SELECTIONS = {
  yoTu: { tenseIds: ESENCIAL_TENSE_IDS, persons: ['yo', 'tu'] },
  esencial: { tenseIds: ESENCIAL_TENSE_IDS, persons: PERSONS },
  a1: { tenseIds: A1_TENSE_IDS, persons: PERSONS },
  a2: { tenseIds: A2_TENSE_IDS, persons: PERSONS },
};

/** The stored fields of a Custom selection, in the app's settings and in a collection's. */
export const customSelectionShape = {
  customTenseIds: z.array(z.string()).min(1).catch(ESENCIAL_TENSE_IDS),
  customPersons: z.array(z.enum(PERSONS)).min(1).catch(PERSONS),
};

export function isSelectionValid({ tenseIds, persons }) {
  return tenseIds.length > 0 && persons.length > 0;
}

/**
 * Returns `{ presetId, tenseIds, persons }` for the preset that applies: `presetId` when given,
 * else the collection's, else the default. Custom is the collection's selection when the collection
 * itself is set to Custom, and the one shared by Home and Settings otherwise.
 */
export function resolveSelection({ presetId, collection, settings, tenses }) {
  const resolvedId = presetId ?? collection?.settings.presetId ?? settings.defaultPresetId;
  if (resolvedId === 'all') {
    return { presetId: resolvedId, tenseIds: tenses.map((tense) => tense.id), persons: PERSONS };
  }
  if (resolvedId === 'custom') {
    const owner = collection?.settings.presetId === 'custom' ? collection.settings : settings;
    return { presetId: resolvedId, tenseIds: owner.customTenseIds, persons: owner.customPersons };
  }
  return { presetId: resolvedId, ...FIXED_SELECTIONS[resolvedId] };
}
