import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SentenceRow } from '../SentenceRow';
import { Text } from '../Text';
import { RelatedVerbs } from './RelatedVerbs';
import { TenseGrid } from './TenseGrid';

/** The forms, related verbs and phrases on the back of a medium or full card. */
export function CardDetails({ verb, content, onOpenVerb }) {
  const { t } = useTranslation();
  return (
    <>
      {content.showForms && <TenseGrid verb={verb} tenseId="present" />}
      {content.showForms && <TenseGrid verb={verb} tenseId="preterite" />}
      {content.showSynonyms && (
        <View style={styles.relatedVerbs}>
          <RelatedVerbs
            title={t('verb.synonyms')}
            infinitives={verb.synonyms}
            onOpenVerb={onOpenVerb}
          />
          <RelatedVerbs
            title={t('verb.antonyms')}
            infinitives={verb.antonyms}
            onOpenVerb={onOpenVerb}
          />
        </View>
      )}
      {content.showPhrases && verb.phrases.length > 0 && (
        <>
          <Text role="heading" variant="label" color="textSecondary">
            {t('verb.phrases')}
          </Text>
          {verb.phrases.map((phrase) => (
            <SentenceRow key={phrase.es} verb={verb} sentence={phrase} tint="exampleBackground" />
          ))}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  relatedVerbs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
