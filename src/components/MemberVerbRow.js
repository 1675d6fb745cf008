import { useNavigation } from '@react-navigation/native';

import { useIsDownloaded } from '../hooks/useIsDownloaded';
import { DownloadButton } from './DownloadButton';
import { VerbRow } from './VerbRow';

/** A verb in the collection or playlist `source`. It opens the deck at its own card. */
export function MemberVerbRow({ verb, source, action }) {
  const navigation = useNavigation();
  const isDownloaded = useIsDownloaded(verb.id);
  return (
    <VerbRow
      verb={verb}
      onPress={() => navigation.navigate('Cards', { source, verbId: verb.id })}
      actions={
        <>
          {!isDownloaded && <DownloadButton verb={verb} />}
          {action}
        </>
      }
    />
  );
}
