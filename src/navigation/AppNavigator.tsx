import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useStores } from '../hooks/appContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { isActive } from '../jobs/jobState';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PickerScreen } from '../screens/picker/PickerScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { showingProgress } from '../screens/progress/showingProgress';
import { ResultScreen } from '../screens/result/ResultScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CompressScreen } from '../screens/tools/compress/CompressScreen';
import { ConvertScreen } from '../screens/tools/convert/ConvertScreen';
import { ResizeScreen } from '../screens/tools/resize/ResizeScreen';
import { metrics, usePalette } from '../theme';
import type { Routes } from './routes';

const Stack = createStackNavigator<Routes>();

const NO_SWIPE_BACK = { gestureEnabled: false };

export function AppNavigator() {
  const colors = { ...DefaultTheme.colors, background: usePalette().page };
  const isMotionReduced = useReducedMotion();
  // Mounted afresh in mid-job, the app goes back to that job.
  const jobId = useStores().jobs.getState().jobs.find(isActive)?.id;
  return (
    <NavigationContainer
      initialState={jobId ? showingProgress(jobId) : undefined}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          // Swiping back starts in the gutter, so sliders keep their whole width.
          gestureResponseDistance: metrics.gutter,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="home" component={HomeScreen} />
        <Stack.Screen name="picker" component={PickerScreen} />
        <Stack.Screen name="convert" component={ConvertScreen} />
        <Stack.Screen name="resize" component={ResizeScreen} />
        <Stack.Screen name="compress" component={CompressScreen} />
        <Stack.Screen
          name="progress"
          component={ProgressScreen}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="result" component={ResultScreen} />
        <Stack.Screen
          name="compare"
          component={CompareScreen}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="history" component={HistoryScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
        <Stack.Screen name="language" component={LanguageScreen} />
        <Stack.Screen name="privacy" component={PrivacyScreen} />
        <Stack.Screen name="licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
