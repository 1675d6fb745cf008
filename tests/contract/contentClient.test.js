import { createFakeContent } from '../../dev/fakeContent';
import { listMediaPaths } from '../../src/features/verbs/verbMedia';
import { createContentClient } from '../../src/services/contentClient';
import { summarySchema, tenseListSchema, verbSchema } from '../../src/services/contentSchemas';
import { startContentService } from '../support/contentService';
import { installNodeFetch } from '../support/nodeFetch';

const CATALOGUE_DATE = '2027-01-10';

installNodeFetch();

async function openFakeClient() {
  return { client: createFakeContent().contentClient, close: () => {} };
}

async function openHttpClient() {
  const { url, close } = await startContentService({ catalogueDate: CATALOGUE_DATE });
  return { client: createContentClient({ baseUrl: url }), close };
}

const decodeAscii = (bytes) => String.fromCharCode(...bytes);

describe.each([
  ['the fake client', openFakeClient],
  ['the HTTP client on the real service', openHttpClient],
])('%s', (name, openClient) => {
  let client;
  let close;

  beforeAll(async () => {
    ({ client, close } = await openClient());
  });
  afterAll(() => close());

  test('lists valid summaries with unique ids', async () => {
    const summaries = await client.getCatalogue();

    expect(summaries.map((summary) => summarySchema.parse(summary))).toEqual(summaries);
    expect(new Set(summaries.map((summary) => summary.id)).size).toBe(summaries.length);
  });

  test('summarises a verb with its badge, meanings and search forms', async () => {
    const summaries = await client.getCatalogue();

    expect(summaries.find((summary) => summary.id === 'tener')).toMatchObject({
      irregularity: 'irregular',
      changeType: 'e→ie, g-stem',
      translations: { en: expect.arrayContaining(['to have']) },
      searchForms: expect.arrayContaining(['tengo', 'tuve']),
    });
  });

  test('includes the verbs published on the since date', async () => {
    const summaries = await client.getCatalogue();
    const { publishedAt: since } = summaries.at(-1);

    expect(await client.getCatalogue({ since })).toEqual(
      summaries.filter((summary) => summary.publishedAt >= since),
    );
  });

  test('lists nothing since a future date', async () => {
    expect(await client.getCatalogue({ since: '2999-01-01' })).toEqual([]);
  });

  test('lists the 21 tenses in order', async () => {
    const tenses = await client.getTenses();

    expect(tenseListSchema.parse(tenses)).toEqual(tenses);
    expect(tenses.map((tense) => tense.order)).toEqual(
      Array.from({ length: 21 }, (_, index) => index + 1),
    );
  });

  test.each(['hablar', 'levantarse', 'llover', 'gustar'])('returns %s as valid', async (verbId) => {
    const verb = await client.getVerb(verbId);

    expect(verb.id).toBe(verbId);
    expect(verbSchema.parse(verb)).toEqual(verb);
  });

  test('returns a form for each person of a listed tense', async () => {
    const { forms } = await client.getVerb('hablar');

    expect(forms.filter((form) => form.tenseId === 'present').map((form) => form.text)).toEqual([
      'hablo',
      'hablas',
      'habla',
      'hablamos',
      'habláis',
      'hablan',
    ]);
  });

  test.each(['nosuchverb', 'constructor'])('rejects the id "%s" as notFound', async (verbId) => {
    await expect(client.getVerb(verbId)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('fetches a clip as MP3 bytes', async () => {
    const { forms } = await client.getVerb('hablar');

    const bytes = await client.fetchFile(forms[0].audioUrl);

    expect(bytes).toBeInstanceOf(Uint8Array);
    // An MP3 frame starts with 11 set bits.
    expect([bytes[0], bytes[1] & 0xe0]).toEqual([0xff, 0xe0]);
  });

  test('fetches an image as WebP bytes', async () => {
    const { imageUrl } = await client.getVerb('hablar');

    expect(decodeAscii((await client.fetchFile(imageUrl)).slice(8, 12))).toBe('WEBP');
  });

  test('fetches every file that a verb names', async () => {
    const mediaPaths = listMediaPaths(await client.getVerb('llover'));

    for (const mediaPath of mediaPaths) {
      expect((await client.fetchFile(mediaPath)).length).toBeGreaterThan(0);
    }
  });

  test('rejects an unknown file as notFound', async () => {
    await expect(client.fetchFile('/audio/unknown.mp3')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('gives a URI that streams the same bytes', async () => {
    const { imageUrl } = await client.getVerb('hablar');

    const response = await fetch(client.getFileUri(imageUrl));

    expect(new Uint8Array(await response.arrayBuffer())).toEqual(await client.fetchFile(imageUrl));
  });

  test('rejects a request whose signal is aborted already', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(client.getVerb('hablar', { signal: controller.signal })).rejects.toThrow(
      'aborted',
    );
  });

  test('rejects a request that is aborted in flight', async () => {
    const { imageUrl } = await client.getVerb('hablar');
    const controller = new AbortController();

    const request = client.fetchFile(imageUrl, { signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toThrow('aborted');
  });
});
