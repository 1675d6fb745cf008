import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderClip } from './renderClip.js';
import { createSpeechPool } from './speechPool.js';

function createTestPool(context, options) {
  const pool = createSpeechPool(options);
  context.after(() => pool.close());
  return pool;
}

test('clips that are queued while workers are recycled all render', async (context) => {
  const pool = createTestPool(context, { recycleClipCount: 6 });
  const texts = 'soy eres es somos sois son fui fuiste fue fuimos fuisteis fueron era'.split(' ');
  const clips = await Promise.all(texts.map((text) => pool.renderClip(text)));
  assert.deepEqual(
    clips.map((clip) => Buffer.from(clip)),
    texts.map(renderClip),
  );
});

test('a failed clip does not affect the next one', async (context) => {
  const pool = createTestPool(context);
  await assert.rejects(pool.renderClip('Tengo 3'), /Cannot transcribe "3"/);
  assert.deepEqual(Buffer.from(await pool.renderClip('tengo')), renderClip('tengo'));
});
