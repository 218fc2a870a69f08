/** The whole app as a phone draws it, on the test phone. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/Root';

import { createPhone, pass } from './phone';
import { sqliteLoaded } from './sqlite';

export const wait = (ms = 50) => act(() => pass(ms));

/** Lets a screen's first frame, and what it then loads and draws, all happen. */
async function settle() {
  for (let round = 0; round < 4; round++) await wait();
}

export async function openApp(phone = createPhone(), adapt = (device) => device) {
  phone.kill();
  const device = adapt(phone.device());
  // SQLite's WebAssembly loads in real time, which the fake clock cannot hurry.
  await sqliteLoaded;
  render(<Root device={device} />);
  await settle();
  return phone;
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

export const amount = () => screen.queryByTestId('amount')?.props.children;

export async function quickPlan(minutes, yen, cap = '') {
  await tap('料金を設定');
  type('単位時間', minutes);
  type('料金', yen);
  type('最大料金（あれば）', cap);
  await tap('この料金で計算');
}

export async function endParking() {
  await tap('駐車を終了');
  await tap('終了する');
}
