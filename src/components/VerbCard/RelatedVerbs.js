import { StyleSheet, View } from 'react-native';

import { getVerbId } from '../../features/catalogue/catalogueRules';
import { useStoreState } from '../../hooks/useStores';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../Icon';
import { SPANISH_PROPS, Text } from '../Text';
import { Touchable } from '../Touchable';

function RelatedVerb({ infinitive, onOpenVerb }) {
  const verbId = getVerbId(infinitive);
  const isInCatalogue = useStoreState('catalogue', (state) =>
    Object.hasOwn(state.summariesById, verbId),
  );
  const canOpen = isInCatalogue && onOpenVerb;
  const name = (
    <Text variant="bodyStrong" color={canOpen ? 'accent' : 'text'} isSpanish>
      {infinitive}
    </Text>
  );
  if (!canOpen) return <View style={styles.verb}>{name}</View>;
  return (
    <Touchable
      role="link"
      onPress={() => onOpenVerb(verbId)}
      style={styles.verb}
      {...SPANISH_PROPS}
    >
      {name}
      <Icon name="chevron-right" size={18} color="accent" />
    </Touchable>
  );
}

/** Synonyms or antonyms. One that is in the catalogue opens its card. */
export function RelatedVerbs({ title, infinitives, onOpenVerb }) {
  if (infinitives.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <View style={styles.list}>
        {infinitives.map((infinitive) => (
          <RelatedVerb key={infinitive} infinitive={infinitive} onOpenVerb={onOpenVerb} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingTop: 4 },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginVertical: -6 },
  verb: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
