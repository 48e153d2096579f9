import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

afterEach(() => jest.clearAllMocks());

test('a field error is announced when it appears', () => {
  render(<FieldError text={null} />);
  screen.rerender(<FieldError text="Enter an amount." />);
  expect(getAnnouncements()).toEqual(['Enter an amount.']);
});

test.each([
  ['bad', ['Not saved.']],
  ['warn', []],
])('a %s notice announces %j', (tone, expected) => {
  render(<Notice tone={tone} text="Not saved." />);
  expect(getAnnouncements()).toEqual(expected);
});

test('live text announces its changes but not its initial value', () => {
  render(<Text aria-live="polite">€5.00 left</Text>);
  screen.rerender(<Text aria-live="polite">€2.00 left</Text>);
  expect(getAnnouncements()).toEqual(['€2.00 left']);
});

test('the native switch is labelled with its row title', () => {
  render(<ToggleRow on title="App lock" onChange={jest.fn()} />);
  expect(screen.getByLabelText('App lock')).toHaveProp('accessibilityLabel', 'App lock');
});

test('a tab has a role that the platform announces', () => {
  render(<Touch role="tab" testID="tab" />);
  expect(screen.getByTestId('tab')).toHaveProp('role', Platform.select({ ios: 'button', android: 'tab' }));
});
