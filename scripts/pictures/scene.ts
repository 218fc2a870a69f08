import type { TextLine } from '@/domain/text/lines';

import { BOARD, drawBoard } from './board';
import type { Dice } from './dice';

/**
 * `plain` is like tests/cases/photos. `varied` adds typefaces, colours, rules, bands and small print.
 * `street` is a varied sign seen from further off, among buildings and leaves, with shadow, blur and grain.
 */
export const STYLES = ['plain', 'varied', 'street'] as const;
export type Style = (typeof STYLES)[number];

interface Scene {
  html: string;
  width: number;
  height: number;
  jpegQuality: number;
}

const svg = (content: string, style = '') => `<svg width="100%" height="100%" style="${style}">${content}</svg>`;

function drawStreet(dice: Dice, width: number, height: number): string {
  const many = (count: number, draw: () => string) => Array.from({ length: count }, draw).join('');
  const tint = (hue: number, saturation: number) => `hsl(${hue} ${saturation}% ${dice.between(15, 75)}%)`;
  const building = () => {
    const [x, y, pane] = [dice.between(-100, width), dice.between(0, height / 2), dice.between(18, 50)];
    const glass = tint(210, 25);
    const windows = Array.from({ length: 40 }, (_, n) => {
      const at = `x="${x + pane * (0.5 + (n % 5) * 1.6)}" y="${y + pane * (0.5 + Math.floor(n / 5) * 2)}"`;
      return `<rect ${at} width="${pane}" height="${pane * 1.2}" fill="${glass}" stroke="#ddd" stroke-width="2"/>`;
    });
    return `<rect x="${x}" y="${y}" width="${pane * 8.4}" height="${height}" fill="${tint(30, 15)}"/>${windows.join('')}`;
  };
  const tree = () => {
    const [x, y] = [dice.between(0, width), dice.between(0, height)];
    const near = (centre: number) => centre + dice.between(-110, 110) + dice.between(-110, 110);
    const leaf = () =>
      `<ellipse cx="${near(x)}" cy="${near(y)}" rx="${dice.between(4, 16)}" ry="8" fill="${tint(110, 40)}"/>`;
    return many(500, leaf);
  };
  const wire = () =>
    `<path d="M0 ${dice.between(0, height)} L${width} ${dice.between(0, height)}" stroke="#222" stroke-width="3"/>`;
  return svg(many(5, building) + many(2, tree) + many(4, wire));
}

function drawLight(dice: Dice, street: boolean): string {
  const spot = `${dice.between(15, 85)}% ${dice.between(5, 70)}%`;
  const glare = `radial-gradient(circle at ${spot}, rgb(255 255 255 / ${dice.between(0.15, 0.38)}), transparent 32%)`;
  const vignette = 'radial-gradient(circle, transparent 35%, rgb(0 0 0 / 0.28))';
  const edge = dice.between(30, 70);
  const shadow = `linear-gradient(${dice.between(0, 360)}deg, rgb(0 0 20 / ${dice.between(0, 0.4)}) ${edge}%, transparent ${edge + 3}%)`;
  const grain = `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.7" seed="${dice.between(0, 999)}"/></filter>
    <rect width="100%" height="100%" filter="url(#grain)"/>`;
  return `<div style="inset:0;background:${[glare, vignette, ...(street ? [shadow] : [])].join()}"></div>
    ${street ? svg(grain, `opacity:${dice.between(0.1, 0.3)}`) : ''}`;
}

/** Shrinks each cell's writing until it fits. */
const FIT_CELLS = `for (const cell of document.querySelectorAll('.cell')) {
  const fit = Math.min(1, (cell.clientWidth - 10) / cell.firstChild.offsetWidth);
  cell.style.fontSize = parseFloat(cell.style.fontSize) * fit + 'px';
}`;

export function drawScene(lines: TextLine[], style: Style, dice: Dice): Scene {
  const street = style === 'street';
  const [width, height] = street
    ? dice.pick([
        [1920, 1080],
        [1200, 1600],
      ] as const)
    : [1200, 1000];
  const lean = { plain: 1, varied: 1.3, street: 1.8 }[style];
  const turn = (axis: string, degrees: number) => `rotate${axis}(${dice.between(-degrees, degrees) * lean}deg)`;
  const pose = `perspective(1600px) ${turn('X', 8)} ${turn('Y', 12)} ${turn('Z', 3.5)} scale(${street ? dice.between(0.62, 0.9) : 0.96})`;
  const softness = dice.between(0.3, street ? 1.2 : 0.9);
  const html = `<!doctype html><html lang="ja"><style>
      body { margin: 0; overflow: hidden } div, svg { position: absolute; box-sizing: border-box }
      .cell { display: flex; align-items: center; justify-content: center; white-space: pre }
    </style>
    <div style="inset:0;background:linear-gradient(#9db4cc,#6b6a62);filter:blur(${softness}px)">
      ${street ? drawStreet(dice, width, height) : ''}
      <div style="left:${(width - BOARD.width) / 2}px;top:${(height - BOARD.height) / 2}px;width:${BOARD.width}px;
        height:${BOARD.height}px;transform:${pose}">${drawBoard(lines, dice, style === 'plain')}</div>
    </div>
    ${drawLight(dice, street)}<script>${FIT_CELLS}</script></html>`;
  return { html, width, height, jpegQuality: Math.round(dice.between(street ? 55 : 65, 85)) };
}
