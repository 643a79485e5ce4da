import { buildSchedule } from '@/shared/domain/engine/buildSchedule';
import { packSchedule, unpackSchedule } from '@/shared/lib/storage/packedSchedule';
import { caseSchema } from '../../dev/replay/caseFormat';
import { replayCase } from '../../dev/replay/replayCase';
import { fixedTerms, makeLoan } from '../../dev/samples/loans';
import { seededRandom } from '../../dev/samples/random';
import bank from '../fixtures/cases/bank.json';
import prepayments from '../fixtures/cases/prepayments.json';
import published from '../fixtures/cases/published.json';
import reviews from '../fixtures/cases/reviews.json';
import schedule from '../fixtures/cases/schedule.json';
import { findViolations } from '../support/invariants';
import {
  appendEvent,
  createRandomEvent,
  createRandomLoan,
  EVENT_LISTS,
  listSeeds,
} from '../support/randomLoans';
import { buildReferenceSchedule, serializeSchedule } from '../support/reference/referenceSchedule';

describe.each(Object.entries({ schedule, reviews, prepayments, bank, published }))(
  '%s cases',
  (_, cases) => {
    test.each(cases)('$id matches to the cent', (testCase) => {
      const actual = replayCase(caseSchema.parse(testCase));
      const rows = testCase.expected.rows?.map(({ n }) => actual.rows[n - 1]);
      expect({ ...actual, rows }).toMatchObject(testCase.expected);
    });
  },
);

describe('rounding', () => {
  test.each([
    [23_000, 10_063],
    [-4600, -2013],
  ])('rounds an interest tie away from zero at rate %i', (rate, expected) => {
    const loan = makeLoan({ principal: 5_250_000, terms: fixedTerms(rate) });
    expect(buildSchedule(loan).rows[0].interest).toBe(expected);
  });

  test('rounds an exact payment tie up', () => {
    // 10050 * 0.01 * 1.01^2 / (1.01^2 - 1) = 5100.5
    const loan = makeLoan({ principal: 10_050, termMonths: 2, terms: fixedTerms(120_000) });
    expect(buildSchedule(loan).rows[0].payment).toBe(5101);
  });
});

describe('random loans with every kind of event', () => {
  const loans = listSeeds(400).map(createRandomLoan);

  test('match the BigInt reference', () => {
    for (const loan of loans) {
      expect(serializeSchedule(buildSchedule(loan))).toBe(
        serializeSchedule(buildReferenceSchedule(loan)),
      );
    }
  });

  test('satisfy the schedule invariants', () => {
    expect(loans.flatMap(findViolations)).toEqual([]);
  });

  test.each(EVENT_LISTS)('keep the rows due before an event added to %s', (list) => {
    const random = seededRandom(7);
    for (const loan of loans) {
      const event = createRandomEvent(loan, list, random);
      if (!event) continue;
      const serializeEarlierRows = (facts) =>
        JSON.stringify(buildSchedule(facts).rows.filter((row) => row.dueDate < event.date));
      expect(serializeEarlierRows(appendEvent(loan, list, event))).toBe(serializeEarlierRows(loan));
    }
  });

  test('survive a round trip through the schedule cache format', () => {
    for (const loan of loans) {
      const expected = buildSchedule(loan);
      const actual = unpackSchedule(loan, JSON.parse(JSON.stringify(packSchedule(expected))));
      expect(JSON.stringify(actual.rows)).toBe(JSON.stringify(expected.rows));
      expect({ ...actual, rows: [] }).toEqual({ ...expected, rows: [] });
    }
  });
});
