import { is } from 'valibot';

import { suggestPlanName } from '@/domain/fees/describe';
import { fromShorthand } from '@/domain/fees/openings';
import { NO_DISCOUNT } from '@/domain/fees/stay';
import { type FeeRules, PLAN_LIMITS } from '@/domain/fees/rules';
import { feeRulesSchema } from '@/domain/fees/schema';
import { exceedsLimits, layOut, TEXT_LIMITS } from '@/domain/text/layout';
import type { TextLine } from '@/domain/text/lines';
import { linesOf } from '@/domain/text/passage';
import { formatCount } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { askDoubtful, askLeftovers } from './accounting';
import { attach } from './attach';
import { Calendar } from './calendar';
import { draftCaps } from './caps';
import type { LineRefs, SignAnswers, SignDraft } from './draft';
import { Inquiry } from './inquiry';
import { draftOpening } from './opening';
import { checkFigures } from './plausibility';
import { draftPeriods } from './rates';
import { chooseGroup, settleSections } from './sections';
import { findName, toRows, toSentences } from './sentences';
import { liftSideLabels } from './sideLabels';
import { findTables } from './tables';
import { toTerms, wordsOf } from './terms';
import { isAnchor } from './tokens';

/** More prices than any one tariff has. */
const MOST_PRICES = 150;

const TOO_MUCH =
  `文字が多すぎて読み取れません（上限は${TEXT_LIMITS.lines}行、1行${TEXT_LIMITS.lineLength}文字、` +
  `全体で${formatCount(TEXT_LIMITS.characters)}文字、金額${MOST_PRICES}個です）。料金の部分だけを写してください。`;
const NO_TARIFF = '時間貸しの料金が見つかりませんでした。撮り直すか、料金を入力してください。';

const withoutPlan = (id: string, text: string, unusedLines: LineRefs): SignDraft => ({
  plan: null,
  questions: [{ id, text, lines: [], choices: [] }],
  discount: NO_DISCOUNT,
  remarks: [],
  sources: { name: [], limit: [], openings: [], unsupported: [], periods: [], caps: [] },
  unusedLines,
});

const linesExcept = (lines: readonly TextLine[], used: ReadonlySet<number>): LineRefs =>
  lines.flatMap(({ text }, line) => (used.has(line) || text.trim() === '' ? [] : [line]));

/** With no question open, the rules must be fit to save. */
function askUnlessSavable(rules: FeeRules, inquiry: Inquiry): void {
  if (rules.periods.length === 0 && !inquiry.questions.some(({ blank }) => blank && 'period' in blank)) {
    inquiry.ask({
      id: 'no-rate',
      text: () => '「30分200円」のような時間ごとの料金が見つかりませんでした。看板を見て入力してください。',
      about: [],
      blank: { period: { dayType: 'all', startMin: 0, endMin: DAY_MINUTES } },
    });
  }
  if (!is(feeRulesSchema, rules)) {
    const text = (): string => '登録できる範囲を超える数字があります。看板を見て直してください。';
    inquiry.ask({ id: 'out-of-range', text, about: [] });
  }
}

/** A draft plan from the text of a fee sign. docs/sign-reading.md describes the stages. */
export function readSign(lines: readonly TextLine[], answers: SignAnswers = {}): SignDraft {
  if (exceedsLimits(lines)) return withoutPlan('too-much', TOO_MUCH, []);
  const sentences = toSentences(layOut(lines));
  const rows = toRows(sentences);
  const tokens = rows.flatMap((row) => row.tokens);
  if (tokens.filter(isAnchor).length > MOST_PRICES) return withoutPlan('too-much', TOO_MUCH, []);
  const { entries, notes } = attach(findTables(liftSideLabels(rows)));
  if (!entries.some(({ anchor, said }) => anchor.kind === 'price' && said.length > 0)) {
    return withoutPlan('no-tariff', NO_TARIFF, linesExcept(lines, new Set()));
  }

  const inquiry = new Inquiry(lines, answers);
  const calendar = new Calendar(tokens, inquiry);
  const terms = settleSections(chooseGroup(toTerms(entries, inquiry), inquiry), inquiry);
  const { freeLines, firstBlockLines, used: openingWords, ...opening } = draftOpening(terms, notes, calendar, inquiry);
  const periods = draftPeriods(terms, calendar, inquiry);
  const { caps, used: capWords } = draftCaps(terms, notes, calendar, inquiry);

  const used = [...entries.flatMap(wordsOf), ...openingWords, ...capWords, ...calendar.consulted];
  checkFigures(terms, periods, caps, inquiry);
  askLeftovers(sentences, used, inquiry);
  askDoubtful(lines, sentences, new Set(linesOf(used)), inquiry);
  const rules: FeeRules = {
    openings: fromShorthand(opening),
    limitMinutes: null,
    rounding: 'up',
    hasUnsupported: inquiry.unsupported.length > 0,
    periods: periods.map(({ dayType, startMin, endMin, unitMinutes, unitYen }) => ({
      dayType,
      startMin,
      endMin,
      fromMinutes: 0,
      unitMinutes,
      unitYen,
    })),
    caps: caps.map(({ cap }) => ({ ...cap, fromMinutes: 0 })),
  };
  askUnlessSavable(rules, inquiry);

  const name = findName(sentences);
  const conditions = new Set(inquiry.unsupported.map((part) => inquiry.wordsOf(part.lines)));
  return {
    plan: {
      ...rules,
      name: (name?.written ?? suggestPlanName(rules)).slice(0, PLAN_LIMITS.name.max),
      autoNamed: !name,
      unsupportedNote: [...conditions].join('\n').slice(0, PLAN_LIMITS.unsupportedNote.max),
    },
    discount: NO_DISCOUNT,
    questions: inquiry.questions,
    remarks: inquiry.remarks,
    sources: {
      name: name?.lines ?? [],
      limit: [],
      openings: rules.openings.map(() => ({ id: 'opening', lines: [...freeLines, ...firstBlockLines] })),
      unsupported: linesOf(inquiry.unsupported),
      periods: periods.map(({ lines }) => ({ id: `period-${lines.join()}`, lines })),
      caps: caps.map(({ lines }) => ({ id: `cap-${lines.join()}`, lines })),
    },
    unusedLines: linesExcept(lines, new Set(linesOf([...used, ...inquiry.unsupported, ...(name ? [name] : [])]))),
  };
}
