import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import { AppMark } from '../components/AppMark';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenContent } from '../components/Screen';
import { Text } from '../components/Text';

const NOTE_NAMES = ['voice', 'content', 'privacy'];
const CREDITS = {
  voice: 'SVOX Pico · SVOX AG · Apache-2.0',
  pictures: 'Fluent Emoji · Microsoft · MIT',
  conjugation: 'conjugate-esp · Jiri Mracek · MIT',
  frequency:
    'CORPES, Real Academia Española · CC BY-SA 4.0\ndoozan/spanish_data, hermitdave/FrequencyWords · CC BY-SA 3.0',
  typeface: 'Montserrat · The Montserrat Project Authors · OFL-1.1',
  icons: 'Material Design Icons · Pictogrammers · Apache-2.0',
};

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <ScreenContent>
        <View style={styles.brand}>
          <AppMark size={80} />
          <Text variant="hero">Verbena</Text>
          <Text variant="caption" color="textSecondary">
            {t('about.version', { version: appConfig.expo.version })}
          </Text>
        </View>
        {NOTE_NAMES.map((name) => (
          <Card key={name} title={t(`about.notes.${name}.title`)}>
            <Text color="textSecondary">{t(`about.notes.${name}.message`)}</Text>
          </Card>
        ))}
        <Card title={t('about.creditsTitle')}>
          {Object.entries(CREDITS).map(([name, credit]) => (
            <View key={name}>
              <Text variant="bodyStrong">{t(`about.credits.${name}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {credit}
              </Text>
            </View>
          ))}
        </Card>
        <ListRow
          icon="scale-balance"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingVertical: 8 },
});
