import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton, IconButton } from '../components/IconButton';
import { MemberVerbRow } from '../components/MemberVerbRow';
import { VerbList } from '../components/VerbList';
import { VerbListItemScreen } from '../components/VerbListItemScreen';
import { useItem } from '../hooks/useItem';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useSummary } from '../hooks/useSummary';

const KIND = 'collections';

const CollectionRow = memo(function CollectionRow({ id, verbId }) {
  const { t } = useTranslation();
  const { removeVerb } = useOrganizerActions();
  const verb = useSummary(verbId);
  const removeButton = (
    <IconButton
      icon="minus-circle-outline"
      color="textSecondary"
      label={t('items.removeVerb', { verb: verb.infinitive })}
      onPress={() => removeVerb(KIND, id, verb)}
    />
  );
  return <MemberVerbRow verb={verb} source={{ kind: KIND, id }} action={removeButton} />;
});

export function CollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const collection = useItem(KIND, id);

  return (
    <VerbListItemScreen
      kind={KIND}
      item={collection}
      emptyState={{
        illustration: 'collection',
        message: t(`collections.emptyMessages.${collection.system ? id : 'user'}`),
      }}
      extraActions={
        <HeaderButton
          icon="tune-variant"
          label={t('collectionSettings.title')}
          onPress={() => navigation.navigate('CollectionSettings', { id })}
        />
      }
    >
      <VerbList
        verbIds={collection.verbIds}
        renderVerb={(verbId) => <CollectionRow id={id} verbId={verbId} />}
      />
    </VerbListItemScreen>
  );
}
