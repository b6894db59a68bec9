/** Opens each sheet from the whole app, because React ancestors outside it also receive its taps. */
import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { App } from '@/App';

import { createTestServices } from './createTestDataLayer';
import { MemoryStorage } from './MemoryStorage';
import { createNamePattern, createStoredValues, isTextEntry, SURFACE_GROUPS } from './surfaces';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

const getTopLayer = () => screen.queryAllByTestId('keyboard-frame').at(-1) ?? screen.root;

async function openSurface(surfaceName: string) {
  const [group] = Object.values(SURFACE_GROUPS).filter(({ paths }) => surfaceName in paths);
  const storage = new MemoryStorage(createStoredValues(group));
  await renderAsync(<App services={createTestServices({ storage, dieValues: [6, 2, 5] })} />);
  for (const step of group.paths[surfaceName]) {
    const layer = within(getTopLayer());
    if (isTextEntry(step)) {
      await fireEventAsync.changeText(layer.getByLabelText(step.fieldLabel), step.text);
    } else {
      const name = createNamePattern(step);
      await fireEventAsync.press(layer.queryAllByLabelText(name).at(0) ?? layer.getByText(name));
    }
  }
}

function emitKeyboardEvent(change: 'Show' | 'Hide', height: number) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  const endCoordinates = { screenY: WINDOW_LAYOUT.height - height, height };
  return act(() => {
    DeviceEventEmitter.emit(eventName, { endCoordinates });
    return Promise.resolve();
  });
}

jest.useFakeTimers();

test.each([
  ['new custom die', 'Sides'],
  ['typed next target', 'Target'],
  ['odds', 'Total'],
  ['target', 'Target number'],
  ['group', 'Number of dice'],
  ['formula', 'Formula'],
  ['prompt', 'Another number'],
  ['search', 'Search'],
  ['stats', 'str'],
  ['stat editor', 'Stat name'],
  ['bonus editor', 'Bonus name'],
  ['new roll', 'Name'],
  ['table reading choice', 'Outcomes'],
  ['roll editor', 'Rules'],
  ['step editor', 'Name'],
  ['new bag', 'Bag name'],
  ['rename bag', 'Bag name'],
])(
  'the sheet "%s" lifts its field "%s" above the keyboard, and keeps its taps',
  async (surfaceName, fieldLabel) => {
    await openSurface(surfaceName);
    const frame = getTopLayer();
    await fireEventAsync(frame, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: WINDOW_LAYOUT },
    });
    await emitKeyboardEvent('Show', KEYBOARD_HEIGHT);
    expect(frame).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(
      frame.findAllByType(TextInput).map(({ props }): unknown => props['aria-label']),
    ).toContain(fieldLabel);
    const [dialog] = screen.UNSAFE_getAllByProps({ role: 'dialog' }).slice(-1);
    for (const button of within(dialog).getAllByRole('button'))
      expect(frame).toContainElement(button);

    // By default a scroll view consumes the first tap on a descendant to dismiss the keyboard.
    const scrollViews = frame.findAllByType(ScrollView);
    for (let ancestor = frame.parent; ancestor; ancestor = ancestor.parent) {
      if (ancestor.type === ScrollView) scrollViews.push(ancestor);
    }
    for (const { props } of scrollViews) {
      expect(['handled', 'always']).toContain(props.keyboardShouldPersistTaps);
    }

    await emitKeyboardEvent('Hide', 0);
    expect(frame).toHaveStyle({ paddingBottom: 0 });
  },
);
