import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { GestureRoot } from '@/components';
import { DataLayerContext, type DataLayer } from '@/data';
import { ToastHost } from '@/features/shell';
import { ThemeProvider } from '@/theme';

interface AppProvidersProps {
  /** Already hydrated. */
  dataLayer: DataLayer;
  children: ReactNode;
}

export function AppProviders({ dataLayer, children }: AppProvidersProps) {
  const themePreference = useStore(dataLayer.stores.settings.state, (settings) => settings.theme);
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DataLayerContext value={dataLayer}>
          <ThemeProvider preference={themePreference}>
            <ToastHost>{children}</ToastHost>
          </ThemeProvider>
        </DataLayerContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
