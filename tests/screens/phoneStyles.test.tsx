/** NativeWind turns only part of CSS into a phone's styles, and drops the rest in silence. */
import fs from 'node:fs';
import v8 from 'node:v8';

import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';

import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { DARK, FONTS, LIGHT } from '@/constants/palette';

afterEach(() => act(() => colorScheme.set('system')));

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('text on a card takes the %s palette', (scheme, palette) => {
  colorScheme.set(scheme);
  render(
    <Card>
      <Txt tone="muted">料金</Txt>
    </Card>,
  );
  expect(screen.getByText('料金')).toHaveStyle({ fontFamily: FONTS.text, color: palette.muted.toLowerCase() });
  expect(screen.toJSON().props.style).toMatchObject({ backgroundColor: palette.card.toLowerCase() });
});

test('no class of ours holds CSS that a phone drops', () => {
  const { rules } = v8.deserialize(fs.readFileSync(process.env.PHONE_STYLES));
  // Tailwind also takes bare words in the code, such as `filter`, for classes.
  const ours = Object.entries(rules).filter(([name]) => name.includes('-'));
  const dropped = ours.flatMap(([name, { warnings = [] }]) =>
    warnings.filter(({ property }) => !/^-(webkit|moz)-/.test(property)).map(({ property }) => `${name}: ${property}`),
  );
  expect(ours.length).toBeGreaterThan(100);
  expect(dropped).toEqual([]);
});
