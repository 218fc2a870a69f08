/** The phone's MomentField on the picker library's own Android code, with only the system's dialog stood in for. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MomentField } from '@/components/ui/MomentField';

import { jst } from '../support/plans';

const mockOpen = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/picker', () => {
  const dialog = { open: (options) => mockOpen(options), dismiss: async () => true };
  return { __esModule: true, default: { date: dialog, time: dialog } };
});
jest.mock('@react-native-community/datetimepicker/src/materialdatepicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/materialtimepicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('@react-native-community/datetimepicker/src/datetimepicker.android').default,
  ...jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
}));

test.each([null, jst('2027-01-06 13:00')])(
  "Android's dialog, opened on %s, is left alone when the minute turns",
  async (value) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    let choose;
    mockOpen.mockReset().mockImplementation(() => new Promise((resolve) => (choose = resolve)));
    const chosen = [];
    const field = (now) => <MomentField value={value} now={jst(now)} onChange={(at) => chosen.push(at)} />;
    render(field('2027-01-06 14:00'));
    fireEvent.press(screen.getByRole('button', { name: /時刻を選ぶ|13:00/ }));
    screen.rerender(field('2027-01-06 14:01'));
    expect(mockOpen).toHaveBeenCalledTimes(1);
    await act(async () => choose({ action: 'timeSetAction', timestamp: jst('2027-01-06 09:30:27') }));
    expect(chosen).toEqual([jst('2027-01-06 09:30')]);
  },
);
