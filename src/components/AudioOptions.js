import { useTranslation } from 'react-i18next';

import { GAP_SECONDS, REPEAT_COUNTS, SPEEDS } from '../features/settings/settingsSchema';
import { formatRepeatCount, formatSpeed } from '../i18n/labels';
import { ChoiceField } from './Field';

/** Repeat, pause and speed, for the player and for its defaults in Settings. */
export function AudioOptions({ values, onChange }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('player.repeat')}
        values={REPEAT_COUNTS}
        formatValue={formatRepeatCount}
        value={values.repeatCount}
        onChange={(repeatCount) => onChange({ repeatCount })}
      />
      <ChoiceField
        label={t('player.gapLong')}
        values={GAP_SECONDS}
        formatValue={(seconds) => t('units.seconds', { seconds })}
        value={values.gapSeconds}
        onChange={(gapSeconds) => onChange({ gapSeconds })}
      />
      <ChoiceField
        label={t('player.speed')}
        values={SPEEDS}
        formatValue={(speed) => formatSpeed(speed, i18n.language)}
        value={values.speed}
        onChange={(speed) => onChange({ speed })}
      />
    </>
  );
}
