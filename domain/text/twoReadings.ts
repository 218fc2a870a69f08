/** The phones' recognisers never say that they are unsure, but their mistakes change with the picture's size. */
import { layOut } from './layout';
import type { TextBox, TextLine } from './lines';
import { normaliseRow } from './normalise';

/** Figures with their units, and the words for days, hours and caps: all that a fee turns on. */
const FACT =
  /\d(?:[\d:]|,(?=\d{3}))*|[一二三四五六七八九十百千万]+(?=[円分時日回])|[円¥分時半]|[月火水木金土日祝平休]|午[前後]|[ap]m|[昼夜朝翌]|最大|上限|無料|除|以[外降内]|限り|繰/g;
/** The share of the lower of two boxes that is level with the other when both hold the same line. */
const LEVEL_SHARE = 0.5;

interface Seen {
  line: TextLine;
  /** Each fact between bars, so that one list is found in another only by whole facts. */
  facts: string;
}

function see(line: TextLine): Seen {
  const rows = layOut([{ text: line.text }]).map((pieces, row) => normaliseRow(pieces, row).text);
  const facts = rows.join(' ').match(FACT) ?? [];
  return { line, facts: facts.map((fact) => `|${fact.replace(/,/g, '')}|`).join('') };
}

function overlap(a: TextBox, b: TextBox): boolean {
  const level = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return a.x < b.x + b.width && b.x < a.x + a.width && level > LEVEL_SHARE * Math.min(a.height, b.height);
}

/** What the other reading has in the same place, left to right. It may have split the line, or joined it to another. */
const counterparts = ({ line: { box }, facts }: Seen, others: readonly Seen[]): Seen[] =>
  others
    .filter((other) => (box && other.line.box ? overlap(box, other.line.box) : other.facts === facts))
    .sort((a, b) => (a.line.box?.x ?? 0) - (b.line.box?.x ?? 0));

const isBorneOut = (seen: Seen, others: readonly Seen[]): boolean =>
  counterparts(seen, others)
    .map(({ facts }) => facts)
    .join('')
    .includes(seen.facts);

/** The first reading, doubtful wherever the two differ in a fact, and with the facts that only the second one saw. */
export function compareReadings(firstLines: readonly TextLine[], secondLines: readonly TextLine[]): TextLine[] {
  const [first, second] = [firstLines.map(see), secondLines.map(see)];
  const dissent = second.filter((seen) => !isBorneOut(seen, first));
  const contested = new Set(dissent.flatMap((seen) => counterparts(seen, first)));
  const missed = dissent.filter((seen) => counterparts(seen, first).length === 0);
  return [
    ...first.map((seen) =>
      contested.has(seen) || !isBorneOut(seen, second) ? { ...seen.line, doubtful: true } : seen.line,
    ),
    ...missed.map(({ line }) => ({ ...line, doubtful: true })),
  ];
}
