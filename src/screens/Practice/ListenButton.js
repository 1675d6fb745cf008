import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useClip } from '../../hooks/useClip';
import { useSetting } from '../../hooks/useStores';
import { createQuestionClip } from './practiceLabels';

/** Plays the form on mount and on each press. Unlike `SpeakerButton`, its label omits the form. */
export function ListenButton({ question }) {
  const { t } = useTranslation();
  const language = useSetting('translationLanguage');
  const { isPlaying, playClip } = useClip(createQuestionClip(question, language));

  const playOnMount = useEffectEvent(playClip);
  useEffect(() => playOnMount(), []);

  return (
    <Button
      icon={isPlaying ? 'waveform' : 'volume-high'}
      label={t('practice.listenAgain')}
      onPress={playClip}
    />
  );
}
