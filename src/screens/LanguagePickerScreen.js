import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../components/AppMark';
import { Entrance } from '../components/Entrance';
import { Icon } from '../components/Icon';
import { Pill } from '../components/Pill';
import { Screen, ScreenContent } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { findSuggestedLanguage, LANGUAGE_NAMES, LANGUAGES } from '../features/settings/languages';
import { useStores, useUpdateSettings } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { CARD_SHADOW } from '../theme/tokens';
import { moveItem } from '../utils/arrays';

export function LanguagePickerScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { services } = useStores();
  const updateSettings = useUpdateSettings();
  const suggestedLanguage = findSuggestedLanguage(services.deviceLanguageCodes);

  return (
    <Screen isImmersive titleBar={<View />}>
      <ScreenContent>
        <View style={styles.page}>
          <View style={styles.brand}>
            <AppMark size={96} />
            <Text role="heading" variant="hero" color="onHeader" style={styles.name}>
              Verbena
            </Text>
            <Text variant="bodyStrong" color="onHeader" isCentered>
              {t('languagePicker.title')}
            </Text>
          </View>
          {moveItem(LANGUAGES, suggestedLanguage, 0).map((language, index) => (
            <Entrance key={language} order={index}>
              <Touchable
                accessibilityLanguage={language}
                onPress={() =>
                  updateSettings({ uiLanguage: language, translationLanguage: language })
                }
                style={[styles.language, { backgroundColor: colors.surface }]}
              >
                <View style={styles.languageName}>
                  <Text variant="heading">{LANGUAGE_NAMES[language]}</Text>
                  {language === suggestedLanguage && <Pill label={t('languagePicker.suggested')} />}
                </View>
                <Icon name="chevron-right" />
              </Touchable>
            </Entrance>
          ))}
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  brand: { alignItems: 'center', gap: 6, marginBottom: 16 },
  name: { fontSize: 34, lineHeight: 42 },
  language: {
    ...CARD_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 60,
    paddingHorizontal: 16,
    borderRadius: 18,
  },
  languageName: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 8,
  },
});
