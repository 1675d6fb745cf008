import { getEmojiName } from './verbSchema.js';

function listUniqueValues({ file, rank, image, examples }) {
  return [
    { file, field: 'rank', value: `rank ${rank}` },
    // Swapping or mirroring the emoji does not make a different picture.
    { file, field: 'image', value: `image ${image.map(getEmojiName).sort().join(' + ')}` },
    ...examples.map(({ es }, index) => ({
      file,
      field: `examples[${index}].es`,
      value: `sentence "${es.toLowerCase().replace(/[^\p{L} ]/gu, '')}"`,
    })),
  ];
}

/** Returns an issue for every use of a rank, image or sentence that occurs more than once. */
export function checkDuplicates(verbs) {
  const usesByValue = new Map();
  for (const use of verbs.flatMap(listUniqueValues)) {
    usesByValue.set(use.value, [...(usesByValue.get(use.value) ?? []), use]);
  }

  return [...usesByValue.values()]
    .filter((uses) => uses.length > 1)
    .flatMap((uses) =>
      uses.map((use) => {
        const otherFiles = uses.filter((other) => other !== use).map((other) => other.file);
        const message = `duplicate ${use.value}, also in ${otherFiles.join(', ')}`;
        return { file: use.file, field: use.field, message };
      }),
    );
}
