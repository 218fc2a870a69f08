import { suggestPlanName } from '@/domain/fees/describe';
import { type FeeRules, PLAN_LIMITS } from '@/domain/fees/rules';
import { feeRulesSchema } from '@/domain/fees/schema';
import { exceedsLimits, layOut, TEXT_LIMITS } from '@/domain/text/layout';
import type { TextLine } from '@/domain/text/lines';
import { linesOf } from '@/domain/text/passage';
import { formatCount } from '@/utils/format';
import { is } from 'valibot';

import { askDoubtful, askLeftovers } from './accounting';
import { attach } from './attach';
import { Calendar } from './calendar';
import { draftCaps } from './caps';
import type { SignAnswers, SignDraft } from './draft';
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

const NO_SOURCES: SignDraft['sources'] = { name: [], free: [], firstBlock: [], unsupported: [], periods: [], caps: [] };

function withoutPlan(lines: readonly TextLine[], id: string, text: string): SignDraft {
  const questions = [{ id, text, lines: [], choices: [] }];
  return {
    plan: null,
    questions,
    remarks: [],
    sources: NO_SOURCES,
    unusedLines: id === 'no-tariff' ? lines.map((_, line) => line) : [],
  };
}

const TOO_MUCH =
  `文字が多すぎて読み取れません（上限は${TEXT_LIMITS.lines}行、1行${TEXT_LIMITS.lineLength}文字、` +
  `全体で${formatCount(TEXT_LIMITS.characters)}文字、金額${MOST_PRICES}個です）。料金の部分だけを写してください。`;

/** A draft plan from the text of a fee sign. docs/sign-reading.md describes the stages. */
export function readSign(lines: readonly TextLine[], answers: SignAnswers = {}): SignDraft {
  if (exceedsLimits(lines)) return withoutPlan(lines, 'too-much', TOO_MUCH);
  const sentences = toSentences(layOut(lines));
  const rows = toRows(sentences);
  const tokens = rows.flatMap((row) => row.tokens);
  if (tokens.filter(isAnchor).length > MOST_PRICES) return withoutPlan(lines, 'too-much', TOO_MUCH);

  const inquiry = new Inquiry(lines, answers);
  const calendar = new Calendar(tokens, inquiry);
  const { entries, notes } = attach(findTables(liftSideLabels(rows)));
  const terms = settleSections(chooseGroup(toTerms(entries, inquiry), inquiry), inquiry);
  const { freeLines, firstBlockLines, used: openingWords, ...opening } = draftOpening(terms, notes, calendar, inquiry);
  const periods = draftPeriods(terms, calendar, inquiry);
  const { caps, used: capWords } = draftCaps(terms, notes, calendar, inquiry);
  checkFigures(terms, periods, caps, inquiry);
  const used = [...entries.flatMap(wordsOf), ...openingWords, ...capWords, ...calendar.consulted];
  askLeftovers(sentences, used, inquiry);

  if (!entries.some(({ said, anchor }) => anchor.kind === 'price' && said.length > 0) && periods.length === 0) {
    return withoutPlan(
      lines,
      'no-tariff',
      '時間貸しの料金が見つかりませんでした。撮り直すか、料金を入力してください。',
    );
  }
  if (periods.length === 0 && !inquiry.questions.some(({ blank }) => blank && 'period' in blank)) {
    inquiry.ask({
      id: 'no-rate',
      text: () => '「30分200円」のような時間ごとの料金が見つかりませんでした。看板を見て入力してください。',
      about: [],
      blank: { period: { dayType: 'all', startMin: 0, endMin: 1440 } },
    });
  }

  const name = findName(sentences);
  const sources = {
    name: name?.lines ?? [],
    free: freeLines,
    firstBlock: firstBlockLines,
    unsupported: linesOf(inquiry.unsupported),
    periods: periods.map((period) => period.lines),
    caps: caps.map((cap) => cap.lines),
  };
  const usedLines = new Set(linesOf(used));
  askDoubtful(lines, sentences, usedLines, inquiry);
  const rules: FeeRules = {
    ...opening,
    rounding: 'up',
    hasUnsupported: inquiry.unsupported.length > 0,
    periods: periods.map(({ dayType, startMin, endMin, unitMinutes, unitYen }) => ({
      dayType,
      startMin,
      endMin,
      unitMinutes,
      unitYen,
    })),
    caps: caps.map(({ cap }) => cap),
  };
  if (!is(feeRulesSchema, rules)) {
    inquiry.ask({
      id: 'out-of-range',
      text: () => '登録できる範囲を超える数字があります。看板を見て直してください。',
      about: periods,
    });
  }

  const notesOnSign = new Set(inquiry.unsupported.map((part) => inquiry.wordsOf([...part.lines])));
  const shown = new Set([
    ...usedLines,
    ...sources.name,
    ...sources.unsupported,
    ...linesOf(
      sentences
        .filter(({ topic }) => topic === 'tariff')
        .filter((one) => one.lines.some((line) => usedLines.has(line))),
    ),
  ]);
  return {
    plan: {
      ...rules,
      name: (name?.written ?? suggestPlanName(rules)).slice(0, PLAN_LIMITS.name.max),
      unsupportedNote: [...notesOnSign].join('\n').slice(0, PLAN_LIMITS.unsupportedNote.max),
    },
    questions: inquiry.questions,
    remarks: inquiry.remarks,
    sources,
    unusedLines: lines.flatMap(({ text }, line) => (shown.has(line) || text.trim() === '' ? [] : [line])),
  };
}
