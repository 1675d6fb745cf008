import { assert, json, nat, property } from 'fast-check';

import backup from '../../../tests/formats/backup-1.json';
import { AppError } from '../../utils/AppError';
import { parseBackup, serializeBackup } from './backupFile';

const TEXT = JSON.stringify(backup, null, 2);
const [easy, , hard] = backup.collections;

test('a backup is unchanged by writing and reading it', () => {
  const parsedBackup = parseBackup(TEXT);

  expect(parseBackup(serializeBackup(parsedBackup))).toEqual(parsedBackup);
});

test('ignores a byte order mark and Windows line ends', () => {
  expect(parseBackup(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}`)).toEqual(parseBackup(TEXT));
});

test('refuses a backup that is cut off anywhere', () => {
  assert(
    property(nat(TEXT.length - 1), (length) => {
      expect(() => parseBackup(TEXT.slice(0, length))).toThrow(AppError);
    }),
  );
});

test('names any other JSON as the wrong file', () => {
  assert(
    property(json(), (text) => {
      expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code: 'backupWrongFile' }));
    }),
  );
});

test.each([
  ['a verb in two system collections', { collections: [{ ...easy, verbIds: ['llover'] }, hard] }],
  ['a system collection that can be deleted', { collections: [{ ...hard, system: false }] }],
  ['two collections with one id', { collections: [easy, easy] }],
  ['a verb id that is a path', { verbIds: ['../settings'] }],
  ['no practice history', { practice: undefined }],
])('refuses %s as damaged', (description, changes) => {
  expect(() => parseBackup(JSON.stringify({ ...backup, ...changes }))).toThrow(
    expect.objectContaining({ code: 'backupDamaged' }),
  );
});

test('drops a reference to a group that the file lacks', () => {
  const { organizerState } = parseBackup(JSON.stringify({ ...backup, groups: [] }));

  expect(organizerState.playlists.commute.groupId).toBeNull();
});
