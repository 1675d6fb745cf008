const SILENCE_BY_SECONDS = {
  1: require('../../../assets/audio/silence-1.mp3'),
  2: require('../../../assets/audio/silence-2.mp3'),
  3: require('../../../assets/audio/silence-3.mp3'),
  4: require('../../../assets/audio/silence-4.mp3'),
  5: require('../../../assets/audio/silence-5.mp3'),
};

export const CLIP_BY_PRONOUN = {
  yo: require('../../../assets/audio/pronoun-yo.mp3'),
  tú: require('../../../assets/audio/pronoun-tu.mp3'),
  él: require('../../../assets/audio/pronoun-el.mp3'),
  nosotros: require('../../../assets/audio/pronoun-nosotros.mp3'),
  vosotros: require('../../../assets/audio/pronoun-vosotros.mp3'),
  ellos: require('../../../assets/audio/pronoun-ellos.mp3'),
  usted: require('../../../assets/audio/pronoun-usted.mp3'),
  ustedes: require('../../../assets/audio/pronoun-ustedes.mp3'),
};

/** Returns the step for a pause of `seconds`, or null for a pause of zero. */
export function createSilenceStep(seconds) {
  return seconds > 0 ? { source: SILENCE_BY_SECONDS[seconds], isSilence: true } : null;
}
