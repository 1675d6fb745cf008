import { readFile } from 'node:fs/promises';
import path from 'node:path';
import dictionary from 'dictionary-es';
import { loadModule } from 'hunspell-asm';
import { listSpanishTexts } from './spanishTexts.js';

const ALLOWED_WORDS_FILE = 'allowed-words.txt';

async function createSpellChecker(contentDirectory) {
  const hunspell = await loadModule();
  const spellChecker = hunspell.create(
    hunspell.mountBuffer(dictionary.aff, 'es.aff'),
    hunspell.mountBuffer(dictionary.dic, 'es.dic'),
  );
  const allowedWords = await readFile(path.join(contentDirectory, ALLOWED_WORDS_FILE), 'utf8');
  for (const word of splitWords(allowedWords.normalize('NFC').replace(/#.*/g, ''))) {
    spellChecker.addWord(word);
  }
  return spellChecker;
}

function splitWords(text) {
  return text.match(/\p{L}+/gu) ?? [];
}

/**
 * Returns an issue for every Spanish word that the dictionary and the allow-list both lack.
 * The dictionary is a development dependency, so the service itself must not import this module.
 */
export async function checkSpelling(verbs, contentDirectory) {
  const spellChecker = await createSpellChecker(contentDirectory);
  const issues = verbs.flatMap(listSpanishTexts).flatMap(({ file, field, text }) =>
    splitWords(text)
      .filter((word) => !spellChecker.spell(word))
      .map((word) => ({
        file,
        field,
        message: `"${word}" is not in the Spanish dictionary; if it is correct, add it to ${ALLOWED_WORDS_FILE}`,
      })),
  );
  spellChecker.dispose();
  return issues;
}
