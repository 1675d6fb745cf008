// Usage: checkContent.js [verb ids...]
import path from 'node:path';
import { checkSpelling } from '../src/content/checkSpelling.js';
import { checkTranscription } from '../src/content/checkTranscription.js';
import { getVerbFile, getVerbId, listVerbFiles } from '../src/content/contentFiles.js';
import { formatIssue, readContent } from '../src/content/loadContent.js';
import { readSettings } from '../src/settings.js';

const { contentDirectory } = readSettings();
const verbFiles = listVerbFiles(contentDirectory);
const selectedFiles = process.argv.slice(2).map((name) => getVerbFile(getVerbId(name)));

const { verbs, issues: contentIssues } = readContent(contentDirectory);
const issues = [
  ...contentIssues,
  ...checkTranscription(verbs),
  ...(await checkSpelling(verbs, contentDirectory)),
  ...selectedFiles
    .filter((file) => !verbFiles.includes(file))
    .map((file) => ({ file, field: '(file)', message: 'does not exist' })),
]
  .filter(({ file }) => selectedFiles.length === 0 || selectedFiles.includes(file))
  .sort((first, second) => first.file.localeCompare(second.file));

for (const issue of issues) {
  console.error(formatIssue(issue, path.relative('.', contentDirectory)));
}
console.log(`Verb files: ${selectedFiles.length || verbFiles.length}. Errors: ${issues.length}.`);
process.exitCode = issues.length === 0 ? 0 : 1;
