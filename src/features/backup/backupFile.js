import { z } from 'zod';

import { verbIdSchema } from '../../services/contentSchemas';
import { AppError } from '../../utils/AppError';
import { indexBy, removeDuplicates } from '../../utils/arrays';
import { EMPTY_SYSTEM_COLLECTIONS, SYSTEM_COLLECTION_IDS } from '../collections/collectionRules';
import { removeDanglingReferences } from '../organizer/itemRules';
import { ITEM_KINDS } from '../organizer/schemas';
import { listReferencedVerbIds } from '../organizer/sources';
import { PRACTICE_RECORD_KINDS } from '../practice/practiceRecords';
import { settingsSchema } from '../settings/settingsSchema';

export const MAX_BACKUP_BYTES = 20_000_000;

const FORMAT_NAME = 'verbena-backup';
const BACKUP_VERSION = 1;

const hasNoDuplicates = (items) => new Set(items).size === items.length;

function areCollectionsConsistent(collections) {
  const markedVerbIds = collections
    .filter(({ system }) => system)
    .flatMap(({ verbIds }) => verbIds);
  const areFlagsRight = collections.every(
    ({ id, system }) => system === SYSTEM_COLLECTION_IDS.includes(id),
  );
  return areFlagsRight && hasNoDuplicates(markedVerbIds);
}

function createItemListSchema(kind) {
  return z
    .array(ITEM_KINDS[kind].schema)
    .refine((items) => hasNoDuplicates(items.map(({ id }) => id)), 'an id occurs twice')
    .refine(
      (items) => items.every(({ verbIds = [] }) => hasNoDuplicates(verbIds)),
      'a verb occurs twice in one list',
    );
}

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime(),
  settings: settingsSchema,
  collections: createItemListSchema('collections').refine(
    areCollectionsConsistent,
    'the system collections are inconsistent',
  ),
  playlists: createItemListSchema('playlists'),
  groups: createItemListSchema('groups'),
  verbIds: z.array(verbIdSchema),
  practice: z.object({
    verbs: z.array(PRACTICE_RECORD_KINDS.verbs.schema),
    days: z.array(PRACTICE_RECORD_KINDS.days.schema),
  }),
});

export function serializeBackup({ exportedAtMs, settings, organizerState, verbIds, practice }) {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAtMs).toISOString(),
    settings,
    collections: Object.values(organizerState.collections),
    playlists: Object.values(organizerState.playlists),
    groups: Object.values(organizerState.groups),
    verbIds,
    practice,
  });
}

function parseJson(text) {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    const code = text.includes(FORMAT_NAME) ? 'backupDamaged' : 'backupWrongFile';
    throw new AppError(code, `The file is not valid JSON: ${cause.message}`, { cause });
  }
}

/** Returns what `serializeBackup` was given, or throws an `AppError` that names the cause. */
export function parseBackup(text) {
  const json = parseJson(text);
  if (json?.format !== FORMAT_NAME) {
    throw new AppError('backupWrongFile', `"format" is not "${FORMAT_NAME}"`);
  }
  if (json.version > BACKUP_VERSION) {
    throw new AppError('backupNewer', `Version ${json.version} is newer than ${BACKUP_VERSION}`);
  }
  const { data, error } = backupSchema.safeParse(json);
  if (error) throw new AppError('backupDamaged', z.prettifyError(error));

  const organizerState = removeDanglingReferences({
    collections: { ...EMPTY_SYSTEM_COLLECTIONS, ...indexBy(data.collections, 'id') },
    playlists: indexBy(data.playlists, 'id'),
    groups: indexBy(data.groups, 'id'),
  });
  return {
    exportedAtMs: Date.parse(data.exportedAt),
    settings: data.settings,
    organizerState,
    verbIds: removeDuplicates([...data.verbIds, ...listReferencedVerbIds(organizerState)]),
    practice: data.practice,
  };
}
