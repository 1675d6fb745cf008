import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TranslationPill } from '../../components/Translation';
import { CardDetails } from '../../components/VerbCard/CardDetails';
import { CardFront } from '../../components/VerbCard/CardFront';
import { VerbHeadline } from '../../components/VerbCard/VerbHeadline';
import { VerbImage } from '../../components/VerbImage';
import { VerbLoadState } from '../../components/VerbLoadState';
import { translateVerb } from '../../features/conjugation/translations';
import { useCardContent } from '../../hooks/useCardContent';
import { useSetting } from '../../hooks/useStores';
import { useVerb } from '../../hooks/useVerb';
import { DeckCard } from './DeckCard';
import { FlipCard } from './FlipCard';

const FLIP_ICON = 'rotate-3d-variant';

function RecallSide({ verb, showsMeaning }) {
  const language = useSetting('translationLanguage');
  return (
    <View style={styles.recallSide}>
      <VerbImage verb={verb} />
      <VerbHeadline verb={verb} hidesMeaning={!showsMeaning} />
      {showsMeaning && <TranslationPill translation={translateVerb(verb, language)} />}
    </View>
  );
}

/** One verb of the deck. The small size is a recall card, with the meaning on its back. */
export const StudyCard = memo(function StudyCard({ verbId, collectionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = useSetting('cardSize');
  const content = useCardContent(size, collectionId);
  const { verb, ...loadState } = useVerb(verbId);
  if (!verb) {
    return (
      <DeckCard>
        <VerbLoadState {...loadState} isInsideCard />
      </DeckCard>
    );
  }

  const isSmall = size === 'small';
  const flipHintKey = content.showForms ? 'cards.flipToForms' : 'cards.flip';

  const renderFront = (flipCard) => ({
    content: isSmall ? <RecallSide verb={verb} /> : <CardFront verb={verb} content={content} />,
    footer: (
      <TextButton
        icon={FLIP_ICON}
        color="textSecondary"
        label={t(isSmall ? 'cards.flipToMeaning' : flipHintKey)}
        onPress={flipCard}
      />
    ),
  });

  const renderBack = (flipCard) => ({
    content: (
      <>
        <View style={styles.backHeader}>
          {!isSmall && <VerbImage verb={verb} size={44} />}
          <Text
            role={isSmall ? undefined : 'heading'}
            variant="title"
            isSpanish
            style={styles.backTitle}
          >
            {!isSmall && verb.infinitive}
          </Text>
          <IconButton
            icon={FLIP_ICON}
            color="textSecondary"
            label={t('cards.flipBack')}
            onPress={flipCard}
          />
        </View>
        {isSmall ? (
          <RecallSide verb={verb} showsMeaning />
        ) : (
          <CardDetails
            verb={verb}
            content={content}
            onOpenVerb={(id) => navigation.push('Cards', { verbId: id })}
          />
        )}
      </>
    ),
    footer: (
      <Button
        label={t('cards.allConjugations')}
        trailingIcon="arrow-right"
        onPress={() => navigation.navigate('Conjugation', { verbId, collectionId })}
        style={styles.conjugationsButton}
      />
    ),
  });

  return <FlipCard key={verbId} renderFront={renderFront} renderBack={renderBack} />;
});

const styles = StyleSheet.create({
  recallSide: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  backHeader: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -8 },
  backTitle: { flex: 1 },
  conjugationsButton: { marginTop: 8, marginBottom: 16 },
});
