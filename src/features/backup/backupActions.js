import { DateTime } from 'luxon';

import { AppError } from '../../utils/AppError';
import { markNewIfUnmarked } from '../collections/collectionRules';
import { JOB_STATES, listJobVerbIds } from '../downloads/jobRules';
import { PRACTICE_RECORD_KINDS } from '../practice/practiceRecords';
import { SETTINGS_KEY } from '../settings/settingsStore';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from './backupFile';

/** Offers the learner's data as one JSON file through the share sheet. */
export async function exportBackup({ downloads, organizer, records, services, settings }) {
  const practice = {};
  for (const [kind, { keyPrefix, schema }] of Object.entries(PRACTICE_RECORD_KINDS)) {
    practice[kind] = await records.readRecords(keyPrefix, schema);
  }
  const now = DateTime.now();
  const text = serializeBackup({
    exportedAtMs: now.toMillis(),
    settings: settings.getState(),
    organizerState: organizer.getState(),
    verbIds: listJobVerbIds(downloads.getState().jobs, JOB_STATES),
    practice,
  });
  await services.documentExchange.shareJsonFile(`verbena-backup-${now.toISODate()}.json`, text);
}

function throwUnreadable(cause) {
  throw new AppError('backupUnreadable', `Cannot read the file: ${cause.message}`, { cause });
}

/** Resolves to the backup that the learner picks, or to null when they cancel. Changes nothing. */
export async function pickBackup({ services }) {
  const file = await services.documentExchange.pickFile().catch(throwUnreadable);
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new AppError('backupTooLarge', `${file.byteCount} bytes, limit ${MAX_BACKUP_BYTES}`);
  }
  return parseBackup(await file.readText().catch(throwUnreadable));
}

function listPracticeReplacements(records, practice) {
  const recordsByKey = {};
  for (const [kind, { keyPrefix, getId }] of Object.entries(PRACTICE_RECORD_KINDS)) {
    for (const key of records.listKeys(keyPrefix)) recordsByKey[key] = null;
    for (const record of practice[kind]) recordsByKey[keyPrefix + getId(record)] = record;
  }
  return recordsByKey;
}

/**
 * Replaces the learner's data with `backup` in one atomic write, and queues its verbs. Verbs that
 * are only on this phone stay downloaded and enter New.
 */
export async function restoreBackup({ downloads, organizer, practice, records, settings }, backup) {
  const localOnlyIds = downloads
    .getState()
    .downloadedVerbIds.filter((id) => !backup.verbIds.includes(id));
  // A backup without a language would send the learner back to the language picker.
  const uiLanguage = backup.settings.uiLanguage ?? settings.getState().uiLanguage;

  await organizer.update(() => localOnlyIds.reduce(markNewIfUnmarked, backup.organizerState), {
    [SETTINGS_KEY]: { ...backup.settings, uiLanguage },
    ...listPracticeReplacements(records, backup.practice),
  });
  await settings.load();
  await practice.load();
  await downloads.enqueueMissing(backup.verbIds);
}
