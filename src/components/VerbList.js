import { FlatList } from 'react-native';

import { LIST_CONTENT_STYLE } from './Screen';

/** A virtualised list of `verbIds`, tuned for rows of `VerbRow`. */
export function VerbList({ verbIds, renderVerb, ...props }) {
  return (
    <FlatList
      data={verbIds}
      keyExtractor={(verbId) => verbId}
      renderItem={({ item: verbId }) => renderVerb(verbId)}
      initialNumToRender={9}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...props}
    />
  );
}
