import { useTranslation } from 'react-i18next';

import { getChangeLabel } from '../i18n/labels';
import { Pill } from './Pill';

const TONES = { regular: 'success', oneException: 'warning', irregular: 'error' };

export function IrregularityBadge({ verb, style }) {
  const { t } = useTranslation();
  const { irregularity, changeType } = verb;
  if (!irregularity) return null;

  const name = t(`irregularity.${irregularity}`);
  const hasChange = irregularity !== 'regular' && changeType;
  const label = hasChange ? `${name} · ${getChangeLabel(t, changeType)}` : name;
  return <Pill label={label} tone={TONES[irregularity]} style={style} />;
}
