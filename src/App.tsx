import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmProvider } from './components/ConfirmProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppContext } from './hooks/appContext';
import { createI18n } from './i18n';
import { createFormats } from './i18n/formats';
import { languageFor } from './i18n/languages';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/types';
import type { Stores } from './stores/createStores';
import { createStores } from './stores/createStores';
import { useIsDark } from './theme';

/** Android can mount the app again in a process whose jobs are still running. */
const launches = new WeakMap<Services, Promise<Stores>>();

function LoadedApp({
  services,
  stores,
}: {
  services: Services;
  stores: Stores;
}) {
  const choice = useStore(stores.prefs, prefs => prefs.locale);
  const language = languageFor(choice, services.device.languages());
  const i18n = useMemo(() => createI18n(language), [language]);
  const app = useMemo(
    () => ({ services, stores, formats: createFormats(i18n) }),
    [services, stores, i18n],
  );
  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary>
          <ConfirmProvider>
            <AppNavigator />
          </ConfirmProvider>
        </ErrorBoundary>
      </I18nextProvider>
    </AppContext>
  );
}

export function App({ services }: { services: Services }) {
  const [stores, setStores] = useState<Stores>();
  useEffect(() => {
    const launch = launches.get(services) ?? createStores(services);
    launches.set(services, launch);
    void launch.then(setStores);
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        {stores && <LoadedApp services={services} stores={stores} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
