import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { translateVerb } from '../features/conjugation/translations';
import { useSetting } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { IrregularityBadge } from './IrregularityBadge';
import { CheckIcon } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TranslationText } from './Translation';
import { VerbImage } from './VerbImage';

// Larger text needs the thumbnail's width, or its words would break.
const MAX_FONT_SCALE_WITH_IMAGE = 1.4;

/**
 * A verb in a list. `actions` are buttons beside the tappable part. With `isChecked` set to a
 * boolean it is a checkbox. `details` replaces the badge and the meaning.
 */
export function VerbRow({
  verb,
  title = verb.infinitive,
  isChecked,
  details,
  actions,
  ...touchableProps
}) {
  const colors = useColors();
  const language = useSetting('translationLanguage');
  const { fontScale } = useWindowDimensions();
  const isCheckbox = isChecked !== undefined;
  const borderColor = isChecked ? colors.primary : colors.outline;
  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor }]}>
      <Touchable
        testID={`verb-${verb.id}`}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        style={[styles.main, actions && styles.mainBesideActions]}
        {...touchableProps}
      >
        {fontScale <= MAX_FONT_SCALE_WITH_IMAGE && <VerbImage verb={verb} size={52} />}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="heading" isSpanish>
              {title}
            </Text>
            {!details && <IrregularityBadge verb={verb} />}
          </View>
          {details ?? <TranslationText translation={translateVerb(verb, language)} />}
        </View>
        {isCheckbox && <CheckIcon isChecked={isChecked} />}
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 18,
    borderWidth: 1,
    marginBottom: 8,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  mainBesideActions: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
