import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CONJUGATION_MODES } from '../features/settings/settingsSchema';
import { useSetting, useUpdateSettings } from '../hooks/useStores';
import { SegmentedControl } from './SegmentedControl';

const MIN_WIDTH = 160;

/** Chooses whether tables are grouped by tense or by person. It fills a wrapping row. */
export function ModeToggle() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
      style={{ flexGrow: 100, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}
    />
  );
}
