import type { TextLine } from '@/domain/text/lines';

import type { Dice } from './dice';

export const BOARD = { width: 1000, height: 820 };

const COLOURS = [
  { ground: '#ffd400', ink: '#111111', price: '#dd0000' },
  { ground: '#ffffff', ink: '#112233', price: '#dd0000' },
  { ground: '#0b3d91', ink: '#ffffff', price: '#ffe600' },
  { ground: '#0a6b3a', ink: '#ffffff', price: '#ffee00' },
  { ground: '#c8102e', ink: '#ffffff', price: '#fff200' },
  { ground: '#1b1b1b', ink: '#ffd400', price: '#ffffff' },
  { ground: '#f28c00', ink: '#1a1a1a', price: '#ffffff' },
  { ground: '#f4f0e2', ink: '#14532d', price: '#1d4ed8' },
  { ground: '#bfe3f7', ink: '#0b2a6b', price: '#e4007f' },
];
const HOUSE_FONT = "700 1em 'Noto Sans CJK JP'";
const OTHER_FONTS = [
  "400 1em 'Noto Sans CJK JP'",
  "700 1em 'Noto Serif CJK JP'",
  "700 1em 'BIZ UDPGothic'",
  "700 1em 'BIZ UDGothic'",
  '400 1em IPAexGothic',
  '700 1em MotoyaLMaru',
  '400 1em MotoyaLCedar',
  "700 1em 'VL PGothic'",
];
export const FONT_FAMILIES = [...new Set(OTHER_FONTS.map((font) => font.split('1em ')[1]!.replaceAll("'", '')))];

const escapeHtml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A sign's face as HTML. A plain one is set like the pictures in tests/cases/photos. */
export function drawBoard(lines: TextLine[], dice: Dice, plain: boolean): string {
  const colours = dice.pick(plain ? COLOURS.slice(0, 4) : COLOURS);
  const font = plain ? HOUSE_FONT : dice.pick([HOUSE_FONT, ...OTHER_FONTS]);
  const priceSize = plain ? 1.3 : dice.between(1, 1.9);
  const decoration = plain ? 'none' : dice.pick(['none', 'rules', 'cells', 'bands']);
  const pitch = Math.min(0.22, 0.88 / lines.length);

  const cells = lines.map(({ text, box }, index) => {
    const { x, y, width, height } = box ?? { x: 0.07, y: 0.07 + index * pitch, width: 0.86, height: pitch * 0.7 };
    const banded = decoration === 'bands' && dice.chance(0.4);
    const { ground, ink, price } = banded ? dice.pick(COLOURS) : colours;
    const smallPrint = !plain && text.startsWith('※') ? dice.between(0.4, 0.8) : 1;
    const size = Math.min(dice.between(48, 64) * smallPrint, (height * BOARD.height) / (1.15 * priceSize));
    const words = escapeHtml(text).replace(
      /[\d,]+(?=円)/g,
      `<span style="font-size:${priceSize}em;color:${price}">$&</span>`,
    );
    const rule = { rules: 'border-bottom', cells: 'border' }[decoration] ?? '--no-rule';
    return `<div class="cell" style="left:${x * 100}%;top:${y * 100}%;width:${width * 100}%;height:${height * 100}%;
      color:${ink};background:${ground};${rule}:3px solid;font-size:${size}px"><span>${words}</span></div>`;
  });
  const bolt = (at: string) => `<div style="${at};width:14px;height:14px;border-radius:7px;background:#888"></div>`;
  const bolts = plain ? [] : ['left:12px;top:12px', 'right:12px;top:12px', 'left:12px;bottom:12px'].map(bolt);
  return `<div style="inset:0;background:${colours.ground};font:${font};border:8px solid #333;border-radius:20px">
    ${cells.join('')}${bolts.join('')}</div>`;
}
