import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDocumentExchange } from './documentExchange';

jest.mock('expo-sharing');

// The file that the picker of expo-file-system's own mock returns.
const PICKED_URI = 'file:///mock/picked/file.txt';
const exchange = createDocumentExchange();

test('shares a file with the text and the JSON type of both platforms', async () => {
  await exchange.shareJsonFile('backup.json', '{"name":"ñ"}');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/cache\/backup\.json$/);
  expect(await new File(uri).text()).toBe('{"name":"ñ"}');
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
});

test('replaces the file of an earlier export', async () => {
  await exchange.shareJsonFile('backup.json', '[1,2,3]');
  await exchange.shareJsonFile('backup.json', '[]');

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('[]');
});

test('gives the size and text of the picked file', async () => {
  const file = new File(PICKED_URI);
  file.create({ intermediates: true });
  file.write('"ñ"');

  const pickedFile = await exchange.pickFile();

  expect(pickedFile.byteCount).toBe(4);
  expect(await pickedFile.readText()).toBe('"ñ"');
});

test('resolves to null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });

  expect(await exchange.pickFile()).toBeNull();
});
