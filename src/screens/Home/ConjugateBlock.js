import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useRowStyle } from '../../components/ListRow';
import { ModeToggle } from '../../components/ModeToggle';
import { PresetChips } from '../../components/PresetChips';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TranslationText } from '../../components/Translation';
import { VerbImage } from '../../components/VerbImage';
import { translateVerb } from '../../features/conjugation/translations';
import { useSetting, useStores, useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';

/** Returns the chosen verb while it is among the learner's, and otherwise their first one. */
function useHomeVerbId() {
  const chosenId = useSetting('homeVerbId');
  const { settings } = useStores();
  const verbId = useStoreState('downloads', ({ isLoaded, jobs, downloadedVerbIds }) => {
    if (!isLoaded || jobs[chosenId]) return chosenId;
    return downloadedVerbIds[0] ?? Object.keys(jobs)[0] ?? null;
  });

  // Once stored, it enables Start before the jobs are loaded. A failed write only loses that.
  useEffect(() => {
    if (verbId !== chosenId) settings.update({ homeVerbId: verbId }).catch(() => {});
  }, [settings, verbId, chosenId]);

  return verbId;
}

function ChosenVerb({ verbId }) {
  const verb = useSummary(verbId);
  const language = useSetting('translationLanguage');
  return (
    <>
      <VerbImage verb={verb} size={36} />
      <View style={styles.verbTexts}>
        <Text variant="heading" isSpanish>
          {verb.infinitive}
        </Text>
        <TranslationText translation={translateVerb(verb, language)} numberOfLines={1} />
      </View>
    </>
  );
}

export function ConjugateBlock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowStyle = useRowStyle();
  const updateSettings = useUpdateSettings();
  const verbId = useHomeVerbId();
  const presetId = useStoreState(
    'settings',
    (state) => state.homePresetId ?? state.defaultPresetId,
  );

  return (
    <Card title={t('home.conjugate')}>
      <Touchable
        testID="home-verb"
        aria-label={verbId ? undefined : t('home.chooseVerb')}
        accessibilityHint={t('home.chooseVerb')}
        onPress={() => navigation.navigate('ChooseVerb')}
        style={[rowStyle, styles.verb]}
      >
        {verbId ? <ChosenVerb verbId={verbId} /> : <View style={styles.verbTexts} />}
        <Icon name="chevron-down" />
      </Touchable>
      <PresetChips
        isScrollable
        value={presetId}
        onChange={(homePresetId) => updateSettings({ homePresetId })}
        onEditCustom={() => navigation.navigate('CustomPreset', { settingName: 'homePresetId' })}
      />
      <View style={styles.startRow}>
        <ModeToggle />
        <Button
          label={t('home.start')}
          trailingIcon="arrow-right"
          disabled={!verbId}
          onPress={() => navigation.navigate('Conjugation', { verbId, presetId })}
          style={styles.startButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  verb: { minHeight: 54, gap: 10 },
  verbTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  startRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  startButton: { flexGrow: 1 },
});
