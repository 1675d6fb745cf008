import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetting } from './hooks/useStores';
import { AboutScreen } from './screens/AboutScreen';
import { AddVerbsScreen } from './screens/AddVerbsScreen';
import { CardsScreen } from './screens/Cards/CardsScreen';
import { ChooseVerbScreen } from './screens/ChooseVerbScreen';
import { CollectionScreen } from './screens/CollectionScreen';
import { CollectionSettingsScreen } from './screens/CollectionSettingsScreen';
import { ConjugationScreen } from './screens/Conjugation/ConjugationScreen';
import { CustomPresetScreen } from './screens/CustomPreset/CustomPresetScreen';
import { DownloadsScreen } from './screens/Downloads/DownloadsScreen';
import { GroupScreen } from './screens/GroupScreen';
import { HomeScreen } from './screens/Home/HomeScreen';
import { LanguagePickerScreen } from './screens/LanguagePickerScreen';
import { LibraryScreen } from './screens/Library/LibraryScreen';
import { LicencesScreen } from './screens/Licences/LicencesScreen';
import { OrganizerScreen } from './screens/OrganizerScreen';
import { PlayerScreen } from './screens/Player/PlayerScreen';
import { PlaylistScreen } from './screens/PlaylistScreen';
import { PracticeScreen } from './screens/Practice/PracticeScreen';
import { ProgressScreen } from './screens/Progress/ProgressScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { BACK_GESTURE_WIDTH, TRANSITION_MS } from './theme/tokens';

const Stack = createStackNavigator();

const TRANSITION = { animation: 'timing', config: { duration: TRANSITION_MS } };
const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  gestureResponseDistance: BACK_GESTURE_WIDTH,
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};
const PLAYER_OPTIONS = {
  cardStyleInterpolator: TransitionPresets.ModalSlideFromBottomIOS.cardStyleInterpolator,
  gestureDirection: 'vertical',
  gestureResponseDistance: 120,
};
// The outer accent key and options lie within the back gesture's area.
const PRACTICE_OPTIONS = { gestureEnabled: false };

export function Navigator() {
  const theme = useTheme();
  const shouldReduceMotion = useReducedMotion();
  const hasLanguage = useSetting('uiLanguage') !== null;

  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, ...(shouldReduceMotion && { animation: 'none' }) }}
      >
        {hasLanguage ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Library" component={LibraryScreen} />
            <Stack.Screen name="Cards" component={CardsScreen} />
            <Stack.Screen name="Conjugation" component={ConjugationScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} options={PLAYER_OPTIONS} />
            <Stack.Screen name="Practice" component={PracticeScreen} options={PRACTICE_OPTIONS} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Collection" component={CollectionScreen} />
            <Stack.Screen name="CollectionSettings" component={CollectionSettingsScreen} />
            <Stack.Screen name="CustomPreset" component={CustomPresetScreen} />
            <Stack.Screen name="Organizer" component={OrganizerScreen} />
            <Stack.Screen name="Playlist" component={PlaylistScreen} />
            <Stack.Screen name="Group" component={GroupScreen} />
            <Stack.Screen name="AddVerbs" component={AddVerbsScreen} />
            <Stack.Screen name="ChooseVerb" component={ChooseVerbScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
