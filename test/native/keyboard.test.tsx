import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { KeyboardSafeView, useBottomInset } from '@/components/ui/keyboard';
import { Sheet } from '@/components/ui/Sheet';

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const wrapper = ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;

/** Emits the platform's first event for `action`, then the `Did` event that ends its animation. */
function emitKeyboardEvents(action: 'Show' | 'Hide', screenY: number) {
  for (const name of new Set([EVENT_PREFIX + action, `keyboardDid${action}`]))
    act(() => DeviceEventEmitter.emit(name, { duration: 0, endCoordinates: { screenY } }));
}

const setViewHeight = (height: number) =>
  fireEvent(screen.getByTestId('view'), 'layout', { nativeEvent: { layout: { y: 0, height } } });

afterEach(() => {
  emitKeyboardEvents('Hide', 800);
  jest.clearAllMocks();
});

describe('KeyboardSafeView', () => {
  function renderView(height: number) {
    render(<KeyboardSafeView testID="view" />);
    setViewHeight(height);
  }

  test('pads only the part of itself that the keyboard covers', () => {
    renderView(720);
    emitKeyboardEvents('Show', 500);
    expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 220 });
  });

  test('avoids a keyboard that was open before it mounted', () => {
    emitKeyboardEvents('Show', 500);
    renderView(800);
    expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 300 });
  });

  test('removes the padding when the keyboard hides', () => {
    renderView(800);
    emitKeyboardEvents('Show', 500);
    emitKeyboardEvents('Hide', 776);
    expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('FormScrollView', () => {
  /** Shrinks the viewport from 300 to 200 with a 44-point input focused at `inputY`. Returns the `scrollTo` mock. */
  function shrinkViewport(inputY: number) {
    const ref = createRef();
    const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 300, 44) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    emitKeyboardEvents('Show', 500);
    render(<FormScrollView ref={ref} testID="view" />);
    // The ScrollView mock does not attach `innerViewRef`.
    screen.getByTestId('view').props.innerViewRef.current = {};
    setViewHeight(300);
    setViewHeight(200);
    return ref.current.scrollTo;
  }

  test('scrolls to a focused input that a smaller viewport would hide', () => {
    expect(shrinkViewport(240)).toHaveBeenCalledWith({ y: 96 });
  });

  test('does not scroll if the focused input stays visible', () => {
    expect(shrinkViewport(100)).not.toHaveBeenCalled();
  });
});

test('the bottom inset is 0 while the keyboard covers the home indicator', () => {
  const { result } = renderHook(useBottomInset, { wrapper });
  expect(result.current).toBe(34);
  emitKeyboardEvents('Show', 500);
  expect(result.current).toBe(0);
});

test('opening a sheet dismisses the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheet title="Category" onClose={jest.fn()} />, { wrapper }).unmount();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
