import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';

import { createTestDataLayer, type TestOptions } from './createTestDataLayer';

/** Renders `content` inside the app's providers, on fake services. Returns the data layer. */
export async function renderWithProviders(content: ReactElement, options?: TestOptions) {
  const dataLayer = await createTestDataLayer(options);
  await renderAsync(content, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders dataLayer={dataLayer}>{children}</AppProviders>
    ),
  });
  return dataLayer;
}
