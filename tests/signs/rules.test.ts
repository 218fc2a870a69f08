import { ELLIPSES } from '@/domain/signs/labels/ellipsis';
import { REACHES } from '@/domain/signs/labels/reaches';
import { LEANINGS } from '@/domain/signs/labels/sides';
import { readSign } from '@/domain/signs/readSign';
import { WRAPS } from '@/domain/signs/sentences/split';
import { TOPICS } from '@/domain/signs/sentences/topics';
import { FREE_KINDS } from '@/domain/signs/tariff/freeTime';
import { ODDITIES } from '@/domain/signs/tariff/plausibility';
import { CAP_SPANS } from '@/domain/signs/terms/capSpans';
import { NOTES } from '@/domain/signs/terms/notes';
import { PURPOSES } from '@/domain/signs/terms/purposes';
import { PAIRS } from '@/domain/signs/words/pairs';
import { PHRASES } from '@/domain/signs/words/scan';

import { toLines } from './cases';

const TABLES = { WRAPS, PAIRS, TOPICS, LEANINGS, ELLIPSES, REACHES, NOTES, PURPOSES, CAP_SPANS, FREE_KINDS, ODDITIES };

afterEach(() => jest.restoreAllMocks());

/** A table stops at the first rule with a verdict, so a rule that gives one has decided. */
function verdictsOn(example, rule, method) {
  const spy = jest.spyOn(rule, method);
  readSign(toLines(example));
  return spy.mock.results.filter(({ value }) => value !== undefined && value !== null);
}

describe.each(Object.entries(TABLES))('%s', (_, rules) => {
  test.each(rules)('$name: $example', (rule) => {
    expect(verdictsOn(rule.example, rule, 'apply')).not.toHaveLength(0);
  });
});

test.each(PHRASES)('the phrase for $name: $example', (phrase) => {
  expect(verdictsOn(phrase.example, phrase, 'read')).not.toHaveLength(0);
});
