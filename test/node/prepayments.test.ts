import { plusMonths } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { amountForGoal } from '@/shared/domain/prepay/goal';
import { payoffOn } from '@/shared/domain/prepay/payoff';
import { rankLoans } from '@/shared/domain/prepay/ranking';
import { savedSoFar } from '@/shared/domain/prepay/savedSoFar';
import {
  compareModes,
  paidPartOf,
  simulate,
  simulationDays,
  withPlan,
} from '@/shared/domain/prepay/simulate';
import { fixedTerms, makeLoan, variableTerms } from '../../dev/samples/loans';
import { seededRandom } from '../../dev/samples/random';
import { createRandomContract, listSeeds } from '../support/randomLoans';

const PLAN = {
  date: '2026-01-15',
  amount: 1_000_000,
  mode: 'term',
  feeRate: 0,
  repeat: 'once',
} as const;

/**
 * Random contracts with at least a year left after the plan's date. Excludes schedules that
 * rounding ends before their term, because any recalculation restores the full term.
 */
const scenarios = listSeeds(300).flatMap((seed) => {
  const random = seededRandom(seed);
  const loan = createRandomContract(random);
  const { rows } = scheduleOf(loan);
  const row = random.pick(rows.slice(0, -12));
  if (!row || rows.length < loan.termMonths) return [];
  const amount = random.pick([1, random.between(1, row.balance - 1), Math.ceil(row.balance / 10)]);
  return { loan, row, plan: { ...PLAN, date: row.dueDate, amount } };
});

describe('a prepayment on a random loan', () => {
  test.each(['term', 'payment'])('never lengthens it in %s mode', (mode) => {
    const monthsSaved = scenarios.map(
      ({ loan, plan }) => simulate(loan, { ...plan, mode }).monthsSaved,
    );
    expect(Math.min(...monthsSaved)).toBe(0);
  });

  test('keeps a shortened term through later reviews', () => {
    for (const { loan, plan } of scenarios.filter(
      ({ loan }) => loan.terms.rateType === 'variable',
    )) {
      const shortened = withPlan(loan, plan);
      const { rows, reviews: lines } = scheduleOf(shortened);
      const reviews = lines
        .filter(({ date }) => date > plan.date)
        .map(({ date }) => ({ kind: 'letter', date, rate: 70_000 }));
      expect(scheduleOf({ ...shortened, reviews }).rows.length).toBeLessThanOrEqual(rows.length);
    }
  });
});

describe('simulate', () => {
  test('charges the fee and the accrued interest as costs', () => {
    const { costs } = simulate(makeLoan(), { ...PLAN, date: '2026-01-27', feeRate: 5000 });
    expect(costs).toBe(5000 + 1000);
  });

  test('caps the last prepayment of a series at the balance', () => {
    const loan = makeLoan({ principal: 120_000, termMonths: 12, terms: fixedTerms(0) });
    const plan = { ...PLAN, date: '2025-02-15', amount: 40_000, repeat: 'monthly' };
    expect(simulate(loan, plan)).toMatchObject({
      count: 3,
      totalPrepaid: 90_000,
      newEndDate: '2025-04-15',
    });
  });

  test('offers no term mode inside a pause', () => {
    const pauses = [
      { id: 'pause', date: '2025-10-15', kind: 'holiday', months: 6, extendsTerm: false },
    ];
    expect(compareModes(makeLoan({ pauses }), PLAN).comparison.term).toBeUndefined();
  });

  test('starts after the latest statement', () => {
    const loan = makeLoan({
      statements: [{ id: 'statement', date: '2026-03-20', balance: 9_000_000 }],
    });
    expect(simulationDays(loan).min).toBe('2026-03-21');
  });

  test('records only the past part of a series', () => {
    const recorded = paidPartOf(makeLoan(), { ...PLAN, repeat: 'monthly' }, '2026-02-15');
    expect(recorded.map(({ date }) => date)).toEqual(['2026-01-15', '2026-02-15']);
  });
});

describe('amountForGoal', () => {
  test('returns the minimum amount for an end date', () => {
    for (const { loan, plan } of scenarios) {
      const finishBy = plusMonths(scheduleOf(loan).endDate, -6);
      const amount = amountForGoal(loan, plan, { mode: 'term', finishBy });
      const meetsGoal = (cents) =>
        cents > 0 && simulate(loan, { ...plan, amount: cents }).newEndDate <= finishBy;
      expect([meetsGoal(amount), meetsGoal(amount - 1)]).toEqual([true, false]);
    }
  });

  test('returns the minimum amount for a payment', () => {
    for (const { loan, plan, row } of scenarios.filter(({ row }) => row.payment > 1000)) {
      const payment = Math.floor(scheduleOf(loan).rows[row.n].payment * 0.8);
      const amount = amountForGoal(loan, plan, { mode: 'payment', payment });
      const meetsGoal = (cents) =>
        simulate(loan, { ...plan, mode: 'payment', amount: cents }).newPayment <= payment;
      expect([meetsGoal(amount), meetsGoal(amount - 1)]).toEqual([true, false]);
    }
  });

  test.each([
    ['2050-01-15', 'alreadyMet'],
    ['2026-02-01', 'outOfReach'],
  ])('reports an end date of %s as %s', (finishBy, expected) => {
    expect(amountForGoal(makeLoan(), PLAN, { mode: 'term', finishBy })).toBe(expected);
  });
});

test('savedSoFar ignores events after each prepayment', () => {
  const loan = makeLoan({ terms: variableTerms() });
  const expected = simulate(loan, PLAN);
  const reviews = [{ kind: 'letter', date: '2027-01-15', rate: 90_000 }];
  expect(savedSoFar({ ...loan, reviews, prepayments: [{ ...PLAN, id: 'first' }] })).toEqual({
    interest: expected.interestSaved,
    months: expected.monthsSaved,
  });
});

test('payoffOn adds the accrued interest and the fee to the balance', () => {
  expect(payoffOn(makeLoan(), '2025-01-27', 10_000)).toEqual({
    amount: 10_000_000,
    accruedInterest: 10_000,
    fee: 100_000,
    total: 10_110_000,
  });
});

test('rankLoans orders open loans by net saving', () => {
  const loans = [
    makeLoan({ id: 'withFee', prepaymentFeeRate: 20_000 }),
    makeLoan({ id: 'paidOff', termMonths: 2 }),
    makeLoan({ id: 'withoutFee' }),
    makeLoan({ id: 'highRate', terms: fixedTerms(60_000) }),
  ];
  const rankedIds = rankLoans(loans, 500_000, '2026-01-01').map(({ loan }) => loan.id);
  expect(rankedIds).toEqual(['highRate', 'withoutFee', 'withFee']);
});
