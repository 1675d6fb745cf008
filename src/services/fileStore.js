import { Directory, File, Paths } from 'expo-file-system';

// plugins/withAndroidBackupRules.js excludes this directory by name.
const MEDIA_DIRECTORY_NAME = 'media';
const PARTIAL_SUFFIX = '.partial';

// Resolved on every call: the document directory's absolute path changes between iOS installs.
function getDirectory(...segments) {
  return new Directory(Paths.document, MEDIA_DIRECTORY_NAME, ...segments);
}

function listNames(directory) {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** Creates the store of downloaded media, which has one directory per verb. */
export function createFileStore() {
  return {
    /** The file gets its final name only when complete, so a partial one is never listed. */
    async writeFile(directoryName, fileName, bytes) {
      const directory = getDirectory(directoryName);
      directory.create({ intermediates: true, idempotent: true });
      const partialFile = new File(directory, fileName + PARTIAL_SUFFIX);
      partialFile.create({ overwrite: true });
      partialFile.write(bytes);
      // On Android, a write that fills the disk can end early without an error.
      if (partialFile.size !== bytes.length) {
        throw new Error(`Wrote ${partialFile.size} of ${bytes.length} bytes to ${fileName}`);
      }
      await partialFile.move(new File(directory, fileName), { overwrite: true });
    },

    async listFiles(directoryName) {
      const names = listNames(getDirectory(directoryName));
      return names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    },

    async listDirectories() {
      return listNames(getDirectory());
    },

    async getDirectorySize(directoryName) {
      const directory = getDirectory(directoryName);
      return directory.exists ? directory.size : 0;
    },

    async removeDirectory(directoryName) {
      const directory = getDirectory(directoryName);
      if (directory.exists) directory.delete();
    },

    getFileUri(directoryName, fileName) {
      return Paths.join(Paths.document, MEDIA_DIRECTORY_NAME, directoryName, fileName);
    },
  };
}
