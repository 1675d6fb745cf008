import { translateText } from '../features/conjugation/translations';
import { findSourceItem } from '../features/organizer/sources';

const CHANGE_KEYS = {
  'g-stem': 'changes.gStem',
  'y-stem': 'changes.yStem',
  'yo form': 'changes.yoForm',
  'preterite stem': 'changes.preteriteStem',
  'future stem': 'changes.futureStem',
  participle: 'changes.participle',
  'short command': 'changes.shortCommand',
  'unique forms': 'changes.uniqueForms',
};

/** Translates the words in a `changeType` such as "e→ie, g-stem"; letter changes need none. */
export function getChangeLabel(t, changeType) {
  return changeType
    .split(', ')
    .map((token) => (Object.hasOwn(CHANGE_KEYS, token) ? t(CHANGE_KEYS[token]) : token))
    .join(', ');
}

export function getTenseName(tense, language) {
  return translateText(tense.name, language).text || tense.spanishName;
}

/** Returns the displayed name of a collection, playlist or group. */
export function getItemName(t, item) {
  return item.system ? t(`collections.system.${item.id}`) : item.name;
}

export function getSourceName(t, organizerState, source) {
  const item = findSourceItem(organizerState, source);
  return item ? getItemName(t, item) : t('sources.all');
}

export function formatMegabytes(t, byteCount, language) {
  const size = (byteCount / 1_000_000).toLocaleString(language, { maximumFractionDigits: 1 });
  return t('units.megabytes', { size });
}

export function formatSpeed(speed, language) {
  return `${speed.toLocaleString(language)}×`;
}

export function formatPercent(fraction, language) {
  return fraction.toLocaleString(language, { style: 'percent' });
}

export function formatRepeatCount(repeatCount) {
  return `${repeatCount}×`;
}
