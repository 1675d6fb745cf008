import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ChoiceField } from '../components/Field';
import { SwitchRow } from '../components/ListRow';
import { PresetChips } from '../components/PresetChips';
import { Screen, ScreenContent } from '../components/Screen';
import { Text } from '../components/Text';
import { CardDetails } from '../components/VerbCard/CardDetails';
import { CardFront } from '../components/VerbCard/CardFront';
import { updateCollectionSettings } from '../features/collections/collectionRules';
import { EXAMPLE_COUNTS } from '../features/organizer/schemas';
import { useCardContent } from '../hooks/useCardContent';
import { useItem } from '../hooks/useItem';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useSelection } from '../hooks/useSelection';
import { useStopClipsOnLeave } from '../hooks/useStopClipsOnLeave';
import { useStoreState } from '../hooks/useStores';
import { useVerb } from '../hooks/useVerb';
import { getItemName } from '../i18n/labels';

const SWITCH_NAMES = ['showMeanings', 'showForms', 'showSynonyms', 'showPhrases'];

function CardPreview({ verbId, collectionId }) {
  const { t } = useTranslation();
  const { verb } = useVerb(verbId);
  const content = useCardContent('medium', collectionId);
  if (!verb) return null;
  return (
    <Card testID="card-preview" title={t('collectionSettings.preview')}>
      <CardFront verb={verb} content={content} isCompact />
      <CardDetails verb={verb} content={content} />
    </Card>
  );
}

export function CollectionSettingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const collection = useItem('collections', id);
  const { settings } = collection;
  const { applyChange } = useOrganizerActions();
  const { presetId } = useSelection({ collectionId: id });
  const previewVerbId = useStoreState(
    'downloads',
    ({ downloadedVerbIds }) => collection.verbIds[0] ?? downloadedVerbIds[0],
  );
  useStopClipsOnLeave();

  const saveSettings = (changes) =>
    applyChange((state) => updateCollectionSettings(state, id, changes));

  return (
    <Screen title={t('collectionSettings.title')} subtitle={getItemName(t, collection)}>
      <ScreenContent>
        <Card title={t('presets.title')}>
          <PresetChips
            hasDefaultOption
            value={settings.presetId}
            onChange={(value) => saveSettings({ presetId: value })}
            onEditCustom={() => navigation.navigate('CustomPreset', { collectionId: id })}
          />
          <Text variant="caption" color="textSecondary">
            {t(`presets.descriptions.${presetId}`)}
          </Text>
        </Card>
        <Card title={t('collectionSettings.mediumCard')}>
          {SWITCH_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`collectionSettings.switches.${name}`)}
              isOn={settings[name]}
              onChange={(isOn) => saveSettings({ [name]: isOn })}
            />
          ))}
          <ChoiceField
            label={t('collectionSettings.exampleCount')}
            values={EXAMPLE_COUNTS}
            value={settings.exampleCount}
            onChange={(exampleCount) => saveSettings({ exampleCount })}
          />
        </Card>
        {previewVerbId && <CardPreview verbId={previewVerbId} collectionId={id} />}
      </ScreenContent>
    </Screen>
  );
}
