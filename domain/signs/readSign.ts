/** From the lines of a sign to a draft plan, and the questions that it leaves. docs/sign-reading.md has the method. */
import { suggestPlanName } from '@/domain/fees/describe';
import { PLAN_LIMITS, type PlanContent } from '@/domain/fees/rules';
import { NO_DISCOUNT } from '@/domain/fees/stay';
import { exceedsLimits, layOut, TEXT_LIMITS } from '@/domain/text/layout';
import type { TextLine } from '@/domain/text/lines';
import { linesOf } from '@/domain/text/passage';
import { formatCount } from '@/utils/format';

import type { SignAnswers, SignDraft } from './draft';
import { about, interpret, type Interpretation, type Sign } from './interpret';
import { toChunks } from './labels/chunks';
import { toRows } from './layout/rows';
import { liftSideLabels } from './layout/sideLabels';
import { takeTablesApart } from './layout/tables';
import { confirmDoubtful, toQuestions, wordsOn } from './questions';
import { findName } from './sentences/name';
import { toStatements } from './sentences/statements';
import { feeSignature } from './weighing/sameFees';
import { weigh, type Weighed } from './weighing/weigh';

/** More than any tariff has. */
const PHRASE_LIMIT = 600;
/** Each full stop, comma, bullet or bracket starts a clause, which costs more to sort than its letters do to read. */
const MARK_LIMIT = 600;
const countMarks = (lines: readonly TextLine[]): number =>
  lines.reduce((sum, { text }) => sum + (text.match(/[。、，!！※*■●◆★(（/／]|ます|です/g)?.length ?? 0), 0);
/** The readings that are tried, times the phrases in each. */
const WORK_LIMIT = 3000;

const TOO_LONG =
  `文字が多すぎて読み取れません（${TEXT_LIMITS.lines}行、${formatCount(TEXT_LIMITS.characters)}字まで）。` +
  '料金の部分だけを撮り直してください。';
const NO_PRICE = '駐車料金を見つけられませんでした。';

const noPlan = (lines: readonly TextLine[], id: string, text: string): SignDraft => ({
  plan: null,
  discount: NO_DISCOUNT,
  questions: [{ id, text, lines: [], choices: [] }],
  remarks: [],
  sources: { name: [], limit: [], unsupported: [], openings: [], periods: [], caps: [] },
  unusedLines: lines.map((_, line) => line),
});

/** A price that is still asked about is not in the rules yet, so the questions count too. */
const feesOf = ({ reading, result }: Weighed<Interpretation>): string =>
  reading.unsupported.length > 0 ? 'unsupported' : [feeSignature(result.rules), ...reading.doubts.keys()].join();

/** The car park's name and the case that was chosen. With neither, the name is made from the figures and follows them. */
function nameOf(lot: string | undefined, chosen: string): string | undefined {
  const { max } = PLAN_LIMITS.name;
  const which = chosen.slice(0, max / 2);
  if (!lot) return which ? `${which}の料金` : undefined;
  const suffix = which && `（${which}）`;
  return lot.slice(0, max - suffix.length) + suffix;
}

function toPlan(
  { reading, result: { rules } }: Weighed<Interpretation>,
  lot: string | undefined,
  lines: readonly TextLine[],
): PlanContent {
  const name = nameOf(lot, [...reading.chosen].join('・'));
  const notes = new Set(reading.unsupported.map((words) => wordsOn(lines, words.lines)));
  return {
    ...rules,
    name: name ?? suggestPlanName(rules),
    autoNamed: !name,
    hasUnsupported: notes.size > 0,
    unsupportedNote: [...notes].join('\n').slice(0, PLAN_LIMITS.unsupportedNote.max),
  };
}

/** Reading the same lines again with a question's id and one of its choices settles that question. */
export function readSign(lines: readonly TextLine[], answers: SignAnswers = {}): SignDraft {
  if (exceedsLimits(lines) || countMarks(lines) > MARK_LIMIT) return noPlan(lines, 'too-long', TOO_LONG);
  const statements = toStatements(layOut(lines));
  const rows = toRows(statements);
  const phrases = [...rows, ...about({ statements }, 'note')].reduce((sum, { tokens }) => sum + tokens.length, 0);
  if (phrases > PHRASE_LIMIT) return noPlan(lines, 'too-long', TOO_LONG);
  const sign: Sign = { statements, ...toChunks(takeTablesApart(liftSideLabels(rows))) };
  if (!sign.prices.some(({ anchor }) => anchor.kind === 'price')) return noPlan(lines, 'no-price', NO_PRICE);

  const weighed = weigh(answers, {
    read: (reading) => interpret(sign, reading),
    feesOf,
    trials: Math.floor(WORK_LIMIT / phrases),
  });
  const { reading, result, open } = weighed;
  confirmDoubtful(lines, statements, reading);
  const name = findName(statements);
  const used = new Set(
    linesOf(statements.filter((one) => one === name || !['notice', 'other', 'name'].includes(one.topic))),
  );
  return {
    plan: toPlan(weighed, name?.written, lines),
    discount: result.discount,
    questions: toQuestions([...open, ...reading.doubts.values()], lines),
    remarks: reading.remarks,
    sources: {
      ...result.sources,
      name: name?.lines ?? [],
      limit: linesOf(about(sign, 'limit')),
      unsupported: linesOf(reading.unsupported),
    },
    unusedLines: lines.flatMap((_, line) => (used.has(line) ? [] : [line])),
  };
}
