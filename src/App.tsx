import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ICON_FONT_ASSETS, useFocusRecovery } from '@/components';
import { createDataLayer } from '@/data';
import { ErrorBoundary } from '@/features/shell';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { FONT_ASSETS } from '@/theme';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }) {
  const [dataLayer] = useState(() => createDataLayer(services));
  const { stores, actions } = dataLayer;
  const isHydrated = useStore(stores.app, (state) => state.isHydrated);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);
  useFocusRecovery();

  useEffect(() => {
    void actions.hydrateStores();
    return actions.watchExternalChanges();
  }, [actions]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // The splash screen stays until the stored theme is known, so the wrong one never shows.
  if (!isReady) return null;
  return (
    <AppProviders dataLayer={dataLayer}>
      <ErrorBoundary
        onError={() => actions.reportEvent('app_crashed')}
        onRecover={actions.resetSession}
      >
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
