import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Creates the adapter for files that the learner sends out of the app or picks for it. */
export function createDocumentExchange() {
  return {
    async shareJsonFile(fileName, text) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    /** Resolves to `{ byteCount, readText }`, or to null when the learner cancels. */
    async pickFile() {
      const { canceled, result: file } = await File.pickFileAsync({});
      return canceled ? null : { byteCount: file.size, readText: () => file.text() };
    },
  };
}
