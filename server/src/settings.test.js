import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

test('treats an empty variable as unset', () => {
  assert.equal(readSettings({ PORT: '' }).port, 4000);
});

test('reads port 0', () => {
  assert.equal(readSettings({ PORT: '0' }).port, 0);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['CATALOGUE_DATE', '2027-02-30'],
]) {
  test(`rejects ${name}=${value}`, () => {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name} must be .*${value}`));
  });
}
