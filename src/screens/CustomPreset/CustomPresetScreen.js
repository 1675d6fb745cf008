import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CatalogueEmptyState } from '../../components/CatalogueEmptyState';
import { Screen } from '../../components/Screen';
import { updateCollectionSettings } from '../../features/collections/collectionRules';
import { isSelectionValid } from '../../features/conjugation/presets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOrganizerActions } from '../../hooks/useOrganizerActions';
import { useStores, useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { SelectionGrid } from './SelectionGrid';

/**
 * Edits a Custom selection and switches to it. Route parameters: the `collectionId` that owns it,
 * or the `settingName` ("homePresetId" or "defaultPresetId") to set for the shared one.
 */
export function CustomPresetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { collectionId, settingName } = route.params;
  const { organizer, settings } = useStores();
  const { applyChange } = useOrganizerActions();
  const updateSettings = useUpdateSettings();
  const tenses = useStoreState('catalogue', (state) => state.tenses);
  const [selection, setSelection] = useState(() => {
    const owner = organizer.getState().collections[collectionId]?.settings ?? settings.getState();
    return { tenseIds: owner.customTenseIds, persons: owner.customPersons };
  });
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isValid = isSelectionValid(selection);
  const errorMessage = hasTriedToSave && !isValid && t('presets.invalidSelection');
  useAnnouncement(errorMessage);

  async function saveSelection() {
    setHasTriedToSave(true);
    if (!isValid) return;
    const custom = { customTenseIds: selection.tenseIds, customPersons: selection.persons };
    const isSaved = await (collectionId
      ? applyChange((state) =>
          updateCollectionSettings(state, collectionId, { ...custom, presetId: 'custom' }),
        )
      : updateSettings({ ...custom, homePresetId: null, [settingName]: 'custom' }));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      {errorMessage && (
        <Banner role="alert" tone="error" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button label={t('common.save')} onPress={saveSelection} />
    </>
  );

  return (
    <Screen title={t('presets.customTitle')} footer={tenses.length > 0 && footer}>
      {tenses.length > 0 ? (
        <SelectionGrid tenses={tenses} selection={selection} onChange={setSelection} />
      ) : (
        <CatalogueEmptyState />
      )}
    </Screen>
  );
}
