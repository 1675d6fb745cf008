import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CheckIcon } from '../../components/ListRow';
import { SPANISH_PROPS, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPersonLabel, isCommand } from '../../features/conjugation/persons';
import { getTenseName } from '../../i18n/labels';
import { PERSONS } from '../../services/contentSchemas';
import { useColors } from '../../theme/themes';
import { CONTENT_COLUMN, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { toggleItem } from '../../utils/arrays';

const COLUMN_LABELS = {
  yo: 'yo',
  tu: 'tú',
  el: 'él',
  nosotros: 'nos.',
  vosotros: 'vos.',
  ellos: 'ellos',
};

function TenseCells({ tenseId, isChecked, persons }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.columns}>
      {PERSONS.map((person) => {
        const exists = !(person === 'yo' && isCommand(tenseId));
        const backgroundColor =
          isChecked && persons.includes(person) ? colors.primary : colors.outline;
        return (
          <View key={person} style={styles.column}>
            {exists && <View style={[styles.cell, { backgroundColor }]} />}
          </View>
        );
      })}
    </View>
  );
}

/**
 * Persons across and tenses down. The checkboxes are on the headers and the cells show their
 * product. Each tense's name has a line of its own, so that six 48-point columns fit any phone.
 */
export function SelectionGrid({ tenses, selection, onChange }) {
  const { i18n } = useTranslation();
  const colors = useColors();
  const { persons, tenseIds } = selection;

  return (
    <View style={styles.grid}>
      <View style={[styles.columns, styles.header, { backgroundColor: colors.surface }]}>
        {PERSONS.map((person) => (
          <Touchable
            key={person}
            role="checkbox"
            aria-label={getPersonLabel(person)}
            aria-checked={persons.includes(person)}
            onPress={() => onChange({ tenseIds, persons: toggleItem(persons, person) })}
            style={styles.column}
            {...SPANISH_PROPS}
          >
            <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {COLUMN_LABELS[person]}
            </Text>
            <CheckIcon isChecked={persons.includes(person)} />
          </Touchable>
        ))}
      </View>
      <ScrollView contentContainerStyle={styles.rows}>
        {tenses.map((tense) => {
          const isChecked = tenseIds.includes(tense.id);
          const name = getTenseName(tense, i18n.language);
          return (
            <Touchable
              key={tense.id}
              role="checkbox"
              aria-label={name}
              aria-checked={isChecked}
              onPress={() => onChange({ persons, tenseIds: toggleItem(tenseIds, tense.id) })}
              style={[styles.row, { backgroundColor: colors.rowBackground }]}
            >
              <View style={styles.rowTitle}>
                <CheckIcon isChecked={isChecked} />
                <Text variant="bodyStrong">{name}</Text>
              </View>
              <TenseCells tenseId={tense.id} isChecked={isChecked} persons={persons} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: 16, paddingTop: 12, gap: 8 },
  header: { borderRadius: RADIUS.row, paddingVertical: 6 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'center' },
  rows: { gap: 6 },
  row: { borderRadius: RADIUS.row, paddingVertical: 8, gap: 6 },
  rowTitle: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  cell: { width: 24, height: 10, borderRadius: 5 },
});
