// Rewrites fakeContentData.json from the real content: a few verbs, each with its image and one clip.
import { writeFile } from 'node:fs/promises';

import { startServer } from '../server/src/app.js';

const VERB_IDS = [
  'ser',
  'tener',
  'ir',
  'hablar',
  'pensar',
  'gustar',
  'comer',
  'levantarse',
  'llover',
];

const { url, close } = await startServer({ port: 0 });
const fetchJson = async (path) => (await fetch(url + path)).json();
const fetchBase64 = async (path) =>
  Buffer.from(await (await fetch(url + path)).arrayBuffer()).toString('base64');

const summaries = (await fetchJson('/catalogue')).filter(({ id }) => VERB_IDS.includes(id));
const entries = [];
for (const summary of summaries) {
  const verb = await fetchJson(`/verbs/${summary.id}`);
  const image = await fetchBase64(verb.imageUrl);
  entries.push({ summary, verb, image, clip: await fetchBase64(verb.audioUrls.infinitive) });
}
const content = { tenses: await fetchJson('/tenses'), entries };
await writeFile(new URL('fakeContentData.json', import.meta.url), `${JSON.stringify(content)}\n`);
await close();
