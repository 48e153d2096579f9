import { fireEvent, render, screen } from '@testing-library/react-native';
import { Donut } from '@/components/ui/Donut';

const SLICES = [
  { id: 'food', value: 75, colour: 'chart-food' },
  { id: 'rent', value: 25, colour: 'chart-rent' },
];

test.each([
  ['the top right', 170, 30, ['food']],
  ['the bottom left', 30, 170, ['food']],
  ['the top left', 30, 30, ['rent']],
  ['the centre', 100, 100, []],
  ['a corner outside the ring', 0, 0, []],
])('a tap on %s (%i, %i) selects %j', (_, locationX, locationY, expected) => {
  const onSlicePress = jest.fn();
  render(<Donut size={200} slices={SLICES} onSlicePress={onSlicePress} />);
  const ring = screen.getByTestId('donut-ring', { includeHiddenElements: true });

  fireEvent(ring, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(ring);

  expect(onSlicePress.mock.calls.flat()).toEqual(expected);
});
