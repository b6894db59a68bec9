import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createTestServices } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';

import { App } from './App';

async function renderApp(dieValues: number[], settings: object = {}) {
  const storage = new MemoryStorage({
    settings: { animation: false, dice3d: false, showOdds: false, ...settings },
  });
  const services = createTestServices({ storage, dieValues });
  await renderAsync(<App services={services} />);
  await fireEventAsync(await screen.findByTestId('die-palette'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 112 } },
  });
  return services;
}

function pressButton(name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

jest.useFakeTimers();

describe('App', () => {
  it('acceptance check 11: shows the result at once, with sound and without haptics', async () => {
    const { effects } = await renderApp([4], { sound: true, haptics: false });
    await pressButton('Add D6');
    await pressButton('Roll');
    expect(screen.getByTestId('roll-breakdown')).toHaveTextContent('1d6 [4] = 4');
    expect(effects.soundCalls).toEqual([{ dieCount: 1, isAnimated: false }]);
    expect(effects.hapticCalls).toEqual([]);
  });

  it('commits the modifier draft in a roll that no blur precedes', async () => {
    await renderApp([4]);
    await pressButton('Add D6');
    await fireEventAsync.changeText(screen.getByLabelText('Modifier'), '12');
    await pressButton('Change sign');
    await pressButton('Roll');
    expect(screen.getByTestId('roll-total')).toHaveTextContent('-8');
    expect(screen.queryByRole('button', { name: 'Change sign' })).toBeNull();
  });

  it('rolls a typed formula once when Enter repeats before the sheet has closed', async () => {
    const { effects } = await renderApp([4, 2], { sound: true });
    await fireEventAsync.press(screen.getByTestId('formula-button'));
    const input = await screen.findByTestId('formula-input');
    await fireEventAsync.changeText(input, '1d6');
    await fireEventAsync(input, 'submitEditing');
    await fireEventAsync(input, 'submitEditing');
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(effects.soundCalls).toHaveLength(1);
    expect(screen.getByTestId('roll-breakdown')).toHaveTextContent('1d6 [4] = 4');
    expect(screen.queryByTestId('formula-input')).toBeNull();
  });

  it('announces each result once, also when the total repeats', async () => {
    const announce = jest
      .spyOn(
        AccessibilityInfo,
        Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility',
      )
      .mockClear();
    const expectedCall = Platform.OS === 'ios' ? ['Rolled 4', { queue: true }] : ['Rolled 4'];
    await renderApp([4, 4]);
    await pressButton('Add D6');
    await pressButton('Roll');
    await pressButton('Roll');
    await pressButton('Add D8');
    expect(announce.mock.calls).toEqual([expectedCall, expectedCall]);
  });

  it('shows the result and the toast when the history write fails', async () => {
    const { storage } = await renderApp([4]);
    await pressButton('Add D6');
    storage.failingOperations.add('write');
    await pressButton('Roll');
    expect(await screen.findByText("Couldn't save to history.")).toBeOnTheScreen();
    expect(screen.getByTestId('roll-total')).toHaveTextContent('4');
  });

  it('closes only the top sheet on Back or the escape gesture', async () => {
    await renderApp([4]);
    await pressButton('Add D6');
    await pressButton('Roll');
    await pressButton(/Details/);
    await pressButton('Odds');
    const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
    await fireEventAsync(await screen.findByRole('heading', { name: 'Odds' }), eventName);
    expect(screen.queryByRole('heading', { name: 'Odds' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Details' })).toBeOnTheScreen();
  });

  it('holds the wake lock only while the Roll tab is focused', async () => {
    const { wakeLock } = await renderApp([], { keepScreenOn: true });
    const releaseLock: unknown = wakeLock.acquireLock.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();
    await fireEventAsync.press(screen.getByRole('tab', { name: 'History' }));
    expect(releaseLock).toHaveBeenCalledTimes(1);
    expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  });

  it('reports a crash and recovers from it', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const storage = new MemoryStorage({ settings: { keepScreenOn: true, dice3d: false } });
    const services = createTestServices({ storage });
    services.wakeLock.acquireLock.mockImplementationOnce(() => {
      throw new Error('injected failure');
    });
    await renderAsync(<App services={services} />);
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Back to the dice' }));
    expect(screen.getByRole('button', { name: 'Roll' })).toBeOnTheScreen();
    expect(services.telemetry.reportEvent).toHaveBeenCalledWith('app_crashed');
    logError.mockRestore();
  });
});
