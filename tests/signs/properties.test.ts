import * as fc from 'fast-check';
import * as v from 'valibot';

import { whyNoAmount } from '@/domain/fees/estimate';
import { feeRulesSchema } from '@/domain/fees/schema';
import { readSign } from '@/domain/signs/readSign';

import { drawGrid } from './cases';
import { scoreDraft } from './score';
import { FAULTS } from './support/faults';
import { anySign } from './support/randomSigns';

const SEED = 20270106;
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
const share = (results, score) => results.filter((result) => result.score === score).length / results.length;

test('a random plan in a random layout reads back to the same fees, or asks', () => {
  const results = sample(anySign, 300).map((sign) => ({
    text: sign.text,
    score: scoreDraft(sign, readSign(sign.lines)),
  }));
  expect(results.filter(({ score }) => score === 'wrong')).toEqual([]);
  expect(share(results, 'right')).toBeGreaterThan(0.95);
});

test('an unknown word, or one fault that shows in the text, changes the fees in silence at most 0.2% of the time', () => {
  const results = sample(fc.tuple(anySign, fc.nat(1e6), fc.nat(1e6)), 450).flatMap(([sign, line, pick]) =>
    Object.values(FAULTS).flatMap((fault) => {
      const lines = fault(sign.lines, line % sign.lines.length, pick);
      return lines ? [{ score: scoreDraft(sign, readSign(lines)) }] : [];
    }),
  );
  expect(results.length).toBeGreaterThan(2000);
  expect(share(results, 'wrong')).toBeLessThanOrEqual(0.002);
});

const WORDS =
  `30分 200円 500円 900円 0円 24時間 3時間まで 2時間超 4日目以降 最大 平日 土 日祝 金・土 8:00~20:00 20:00~8:00 無料 以降 最初の
  1回 1日 当日 なし を除く 1回限り 夜間 軽 会員 お買上げ 100円引き 謎 ( ) 、 ※ | ; ; ; ;`.split(/\s+/);
const jumble = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 24, size: 'max' })
  .map((words) => words.join(' ').replace(/ ?([|;]) ?/g, '$1'));

/** The draft once each question in turn has been given one of its choices; null at a question that has none. */
function answerAll(lines, picks) {
  const answers = {};
  for (let turn = 0; ; turn++) {
    const draft = readSign(lines, answers);
    const [question] = draft.questions;
    if (!question) return draft;
    if (question.choices.length === 0) return null;
    expect(question.choices.map(({ id }) => id)).not.toContain(answers[question.id]);
    answers[question.id] = question.choices[picks[turn % picks.length] % question.choices.length].id;
  }
}

test('whatever the words and the answers, nothing is asked twice, and a finished draft can be priced or says why not', () => {
  fc.assert(
    fc.property(jumble, fc.array(fc.nat(9), { minLength: 1 }), (sign, picks) => {
      const plan = answerAll(drawGrid(sign), picks)?.plan;
      expect(!plan || v.is(feeRulesSchema, plan)).toBe(true);
      expect(plan && !plan.hasUnsupported ? whyNoAmount(plan) : null).toBeNull();
    }),
    { seed: SEED, numRuns: 400 },
  );
});
