import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '../hooks/useStores';
import { SwitchRow } from './ListRow';

/** The translation, example and subtitle switches, which apply throughout the app. */
export function DisplayOptions() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SwitchRow
        title={t('display.translations')}
        isOn={!useSetting('hideTranslations')}
        onChange={(isOn) => updateSettings({ hideTranslations: !isOn })}
      />
      <SwitchRow
        title={t('display.examples')}
        isOn={!useSetting('hideExamples')}
        onChange={(isOn) => updateSettings({ hideExamples: !isOn })}
      />
      <SwitchRow
        title={t('display.subtitles')}
        subtitle={t('display.subtitlesHint')}
        isOn={useSetting('subtitles')}
        onChange={(subtitles) => updateSettings({ subtitles })}
      />
    </>
  );
}
