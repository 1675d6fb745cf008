import { memo } from 'react';

import { DownloadButton } from '../../components/DownloadButton';
import { VerbRow } from '../../components/VerbRow';
import { useSummary } from '../../hooks/useSummary';

/** `isChecked` is undefined outside selection mode. The handlers receive the verb's id. */
export const LibraryRow = memo(function LibraryRow({
  verbId,
  isChecked,
  showsReflexive,
  onPress,
  onLongPress,
}) {
  const verb = useSummary(verbId);
  return (
    <VerbRow
      verb={verb}
      title={
        showsReflexive && verb.reflexive ? `${verb.infinitive}, ${verb.reflexive}` : verb.infinitive
      }
      isChecked={isChecked}
      actions={isChecked === undefined && <DownloadButton verb={verb} />}
      onPress={() => onPress(verbId)}
      onLongPress={() => onLongPress(verbId)}
    />
  );
});
