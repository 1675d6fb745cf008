import { useTranslation } from 'react-i18next';

import { CONJUGATION_MODES } from '../features/settings/settingsSchema';
import { useSetting, useUpdateSettings } from '../hooks/useStores';
import { SegmentedControl } from './SegmentedControl';

/** Chooses whether conjugation tables are grouped by tense or by person. */
export function ModeToggle({ style }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('conjugation.groupBy')}
      options={CONJUGATION_MODES.map((mode) => ({
        value: mode,
        label: t(`conjugation.modes.${mode}`),
      }))}
      value={useSetting('conjugationMode')}
      onChange={(conjugationMode) => updateSettings({ conjugationMode })}
      style={style}
    />
  );
}
