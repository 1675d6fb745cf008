import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { LANGUAGE_NAMES, LANGUAGES } from '../../features/settings/languages';
import { useSetting, useUpdateSettings } from '../../hooks/useStores';

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  title: LANGUAGE_NAMES[value],
  accessibilityLanguage: value,
}));

export function LanguageRow({ settingName, title, icon }) {
  const language = useSetting(settingName);
  const updateSettings = useUpdateSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          value={language}
          onSelect={(value) => updateSettings({ [settingName]: value })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
