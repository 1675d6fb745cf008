import { useTranslation } from 'react-i18next';

import { PRESET_IDS } from '../features/conjugation/presets';
import { ChipGroup } from './ChipGroup';

/**
 * The choice of a preset. Custom calls `onEditCustom` instead of `onChange`, because it applies
 * only once its grid is saved. `hasDefaultOption` adds the value null, for the default preset.
 */
export function PresetChips({ hasDefaultOption, onChange, onEditCustom, ...props }) {
  const { t } = useTranslation();
  const options = PRESET_IDS.map((id) => ({ value: id, label: t(`presets.names.${id}`) }));
  if (hasDefaultOption) options.unshift({ value: null, label: t('presets.useDefault') });
  return (
    <ChipGroup
      label={t('presets.title')}
      options={options}
      onChange={(presetId) => (presetId === 'custom' ? onEditCustom() : onChange(presetId))}
      {...props}
    />
  );
}
