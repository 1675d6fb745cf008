import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SpanishText } from '../../components/SpanishText';
import { SpeakableRow } from '../../components/Speakable';
import { Text } from '../../components/Text';
import { TranslationText } from '../../components/Translation';
import { createFormClip } from '../../features/playback/clips';
import { useSetting } from '../../hooks/useStores';

// Below this width, in points at the default font size, the label stands above the form.
const MIN_WIDTH_FOR_LABEL_COLUMN = 360;

/** One cell of the table. `label` is its person, or with `isTenseLabel` its tense. */
export function FormRow({ verb, form, label, isTenseLabel }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const clip = createFormClip(verb, form, useSetting('translationLanguage'));
  const shouldTranslate = !useSetting('hideTranslations');
  const hasLabelColumn = !isTenseLabel && width / fontScale >= MIN_WIDTH_FOR_LABEL_COLUMN;

  const labelText = label && (
    <Text
      variant="caption"
      color="textSecondary"
      isSpanish={!isTenseLabel}
      style={hasLabelColumn && [styles.labelColumn, { width: 86 * fontScale }]}
    >
      {label}
    </Text>
  );
  const hint = [isTenseLabel && label, shouldTranslate && clip.translation.text]
    .filter(Boolean)
    .join(', ');

  return (
    <SpeakableRow
      clip={clip}
      alternatives={form.alternatives}
      hint={hint}
      leading={hasLabelColumn && labelText}
    >
      {!hasLabelColumn && labelText}
      <SpanishText
        testID="form-text"
        variant="heading"
        text={form.text}
        ranges={form.irregularRanges}
      />
      {form.alternatives.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('conjugation.also', { forms: form.alternatives.join(', ') })}
        </Text>
      )}
      {shouldTranslate && <TranslationText translation={clip.translation} />}
    </SpeakableRow>
  );
}

const styles = StyleSheet.create({
  labelColumn: { flexShrink: 0 },
});
