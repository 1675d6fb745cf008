import { useTranslation } from 'react-i18next';

import { AudioOptions } from '../../components/AudioOptions';
import { Card } from '../../components/Card';
import { DisplayOptions } from '../../components/DisplayOptions';
import { ChoiceField } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { PresetChips } from '../../components/PresetChips';
import { Screen, ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DAILY_NEW_LIMITS, THEMES } from '../../features/settings/settingsSchema';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { BackupCard } from './BackupCard';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useStoreState('settings', (state) => state);
  const updateSettings = useUpdateSettings();
  const downloadSummary = useDownloadSummary();

  return (
    <Screen title={t('settings.title')}>
      <ScreenContent>
        <Card title={t('settings.general')}>
          <LanguageRow settingName="uiLanguage" icon="web" title={t('settings.uiLanguage')} />
          <LanguageRow
            settingName="translationLanguage"
            icon="translate"
            title={t('settings.translationLanguage')}
          />
          <ListRow
            icon="tray-arrow-down"
            title={t('downloads.title')}
            subtitle={downloadSummary}
            onPress={() => navigation.navigate('Downloads')}
          />
          <ChoiceField
            label={t('settings.theme')}
            values={THEMES}
            formatValue={(theme) => t(`settings.themes.${theme}`)}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Card>
        <Card title={t('settings.defaultPreset')}>
          <PresetChips
            value={settings.defaultPresetId}
            onChange={(defaultPresetId) => updateSettings({ defaultPresetId, homePresetId: null })}
            onEditCustom={() =>
              navigation.navigate('CustomPreset', { settingName: 'defaultPresetId' })
            }
          />
          <Text variant="caption" color="textSecondary">
            {t(`presets.descriptions.${settings.defaultPresetId}`)}
          </Text>
        </Card>
        <Card title={t('display.title')}>
          <DisplayOptions />
        </Card>
        <Card title={t('settings.audio')}>
          <AudioOptions values={settings} onChange={updateSettings} />
        </Card>
        <Card title={t('settings.practice')}>
          <ChoiceField
            label={t('settings.dailyNewLimit')}
            values={DAILY_NEW_LIMITS}
            value={settings.dailyNewLimit}
            onChange={(dailyNewLimit) => updateSettings({ dailyNewLimit })}
          />
        </Card>
        <BackupCard />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ScreenContent>
    </Screen>
  );
}
