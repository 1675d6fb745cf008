import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPersonLabel, hasPersonalSubject } from '../../features/conjugation/persons';
import { createFormClip } from '../../features/playback/clips';
import { useSetting } from '../../hooks/useStores';
import { useTenseName } from '../../hooks/useTenseName';
import { useColors } from '../../theme/themes';
import { FONTS, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';
import { SpanishText } from '../SpanishText';
import { SpeakableRow } from '../Speakable';
import { Text } from '../Text';

// What the screen, card, section and two cells take around the text, and one letter's width.
const TWO_COLUMN_INSET = 184;
const LETTER_WIDTH = 9.6;

function FormCell({ verb, form }) {
  const clip = createFormClip(verb, form, useSetting('translationLanguage'));
  // The grid has no room for "usted"; the full table lists it.
  const personLabel = getPersonLabel(form.person, form.tenseId).replace(/, usted(es)?$/, '');
  return (
    <SpeakableRow clip={clip} alternatives={form.alternatives} style={styles.cell}>
      {hasPersonalSubject(verb) && (
        <Text variant="badge" color="textSecondary" isSpanish style={styles.person}>
          {personLabel}
        </Text>
      )}
      <SpanishText
        text={[form.text, ...form.alternatives].join(', ')}
        ranges={form.irregularRanges}
      />
    </SpeakableRow>
  );
}

/** One tense, singular beside plural, or in one column when a form or “Audio unavailable” would not fit. */
export function TenseGrid({ verb, tenseId }) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const tenseName = useTenseName(tenseId);
  const forms = verb.forms.filter((form) => form.tenseId === tenseId);
  if (forms.length === 0) return null;

  const words = forms.flatMap((form) => form.text.split(' '));
  const wordWidth = Math.max(...words.map((word) => word.length)) * LETTER_WIDTH * fontScale;
  const hasTwoColumns =
    forms.length > 1 &&
    forms.every((form) => form.audioUri) &&
    2 * wordWidth + TWO_COLUMN_INSET <= Math.min(width, MAX_CONTENT_WIDTH);
  const rowCount = hasTwoColumns ? Math.ceil(forms.length / 2) : forms.length;
  const rows = forms
    .slice(0, rowCount)
    .map((form, index) => [form, forms[index + rowCount]].filter(Boolean));

  return (
    <View style={[styles.section, { backgroundColor: colors.sectionBackground }]}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {tenseName}
      </Text>
      {rows.map((row) => (
        <View key={row[0].person} style={styles.row}>
          {row.map((form) => (
            <FormCell key={form.person} verb={verb} form={form} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderRadius: RADIUS.button, padding: 8, gap: 6 },
  title: { paddingHorizontal: 6, paddingTop: 2 },
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, gap: 2, paddingLeft: 10, paddingRight: 8 },
  person: { fontFamily: FONTS.medium },
});
