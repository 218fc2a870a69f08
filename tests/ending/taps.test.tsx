import { fireEvent, render, screen } from '@testing-library/react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';

let clock = 0;

/** Makes each `[label, ms after the last, x]` tap, and gives the labels that acted. */
function acted(taps) {
  const presses = [];
  const control = (label) => ({ label, onPress: () => presses.push(label) });
  render(
    <>
      <Chip {...control('more')} />
      <Chip {...control('other')} />
      <ActionButton {...control('save')} />
    </>,
  );
  clock += 10_000;
  for (const [label, after, pageX] of taps) {
    fireEvent.press(screen.getByText(label), { nativeEvent: { pageX, pageY: 300, timestamp: (clock += after) } });
  }
  return presses.join();
}

test.each([
  ['a second tap does not act on another control', ['more', 0, 100], ['other', 200, 110], 'more'],
  ['a main button acts once', ['save', 0, 100], ['save', 120, 100], 'save'],
  ['quick repeats on one control all count', ['more', 0, 100], ['more', 120, 104], 'more,more'],
  ['a quick tap elsewhere counts', ['more', 0, 100], ['other', 80, 150], 'more,other'],
  ['a later tap in the same place counts', ['save', 0, 100], ['other', 500, 100], 'save,other'],
  ['a press with no place, as from a screen reader, counts', ['save', 0], ['other', 50], 'save,other'],
])('%s', (_rule, first, second, expected) => expect(acted([first, second])).toBe(expected));

test('a tap that was ignored does not prolong the wait', () => {
  const taps = [0, 300, 300].map((after, index) => [index ? 'other' : 'save', after, 100]);
  expect(acted(taps)).toBe('save,other');
});
