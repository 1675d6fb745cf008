import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioOptions } from '../../components/AudioOptions';
import { Chip } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getPronoun } from '../../features/conjugation/persons';
import { useStores } from '../../hooks/useStores';
import { PERSONS } from '../../services/contentSchemas';
import { toggleItem } from '../../utils/arrays';

export function PlayerOptionsSheet({ session, onClose }) {
  const { t } = useTranslation();
  const { updateOptions } = useStores().tensePlayer;
  const { options, tenseId } = session;

  function togglePerson(person) {
    const persons = toggleItem(options.persons, person);
    if (persons.length > 0) updateOptions({ persons });
  }

  return (
    <Sheet title={t('player.options')} onClose={onClose}>
      <SwitchRow
        title={t('player.handsFree')}
        subtitle={t('player.handsFreeHint')}
        isOn={options.isHandsFree}
        onChange={(isHandsFree) => updateOptions({ isHandsFree })}
      />
      <SwitchRow
        title={t('player.includeExample')}
        isOn={options.includesExample}
        onChange={(includesExample) => updateOptions({ includesExample })}
      />
      <AudioOptions values={options} onChange={updateOptions} />
      <Field label={t('player.persons')}>
        <View style={styles.persons}>
          {PERSONS.map((person) => (
            <Chip
              key={person}
              role="checkbox"
              label={getPronoun(person, tenseId)}
              isSelected={options.persons.includes(person)}
              onPress={() => togglePerson(person)}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  persons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
