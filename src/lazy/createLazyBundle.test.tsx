import { fireEventAsync, screen } from '@testing-library/react-native';

import { AppText } from '@/components';
import { renderWithProviders } from '@test/renderWithProviders';

import { createLazyBundle } from './createLazyBundle';

it('offers to retry a lazy sheet whose load failed', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const Content = (_props: { onClose: () => void }) => <AppText>Loaded</AppText>;
  const importBundle = jest.fn(() => Promise.resolve({ Content }));
  importBundle.mockRejectedValueOnce(new Error('offline'));
  const LazySheet = createLazyBundle(importBundle).createComponent('Content');

  await renderWithProviders(<LazySheet onClose={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Loaded')).toBeOnTheScreen();
  logWarning.mockRestore();
});
