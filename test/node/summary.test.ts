import { balanceLine } from '@/features/loan/balanceLine';
import { aprcOf, totalCostOf } from '@/shared/domain/cost';
import { dayIn } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { sumOf } from '@/shared/domain/money';
import { balanceOn, summarize, totalsOf } from '@/shared/domain/summary';
import { totalsByYear } from '@/shared/domain/years';
import { fixedTerms, makeLoan, mixedTerms, variableTerms } from '../../dev/samples/loans';
import { createRandomLoan, listSeeds } from '../support/randomLoans';

describe('summarize', () => {
  test.each([
    ['2025-02-14', 10_000_000],
    ['2025-02-15', 9_977_579],
  ])('counts a row as paid from its due date (%s)', (today, expected) => {
    expect(summarize(makeLoan(), today).outstanding).toBe(expected);
  });

  test.each([
    ['2025-01-14', 'notStarted'],
    ['2025-01-15', 'open'],
    ['2050-01-15', 'paidOff'],
  ])('on %s the status is %s', (today, expected) => {
    expect(summarize(makeLoan(), today).status).toBe(expected);
  });

  test.each([
    ['2026-01-14', false],
    ['2026-01-15', true],
  ])('marks figures as estimated from the date of a pending review (%s)', (today, expected) => {
    expect(summarize(makeLoan({ terms: variableTerms() }), today).estimated).toBe(expected);
  });
});

describe('totalsOf', () => {
  test('excludes a loan that has not started from the outstanding total', () => {
    const loans = [makeLoan(), makeLoan({ startDate: '2030-01-15' })];
    expect(totalsOf(loans, '2025-01-20').outstanding).toBe(10_000_000);
  });

  test.each(['2025-03-01', '2025-03-31'])("includes the month's installment on %s", (today) => {
    expect(totalsOf([makeLoan()], today).dueThisMonth).toBe(47_421);
  });
});

describe('cost', () => {
  test.each([
    [64_344, fixedTerms(60_000), 0],
    [65_886, fixedTerms(60_000), 1667],
    [61_907, mixedTerms({ fixedRate: 50_000, fixedMonths: 24, initialVariableRate: 60_000 }), 0],
  ])("matches the European Commission's APRC example of %i", (expected, terms, monthlyCharge) => {
    const loan = makeLoan({
      principal: 20_000_000,
      termMonths: 240,
      openingFees: 400_000,
      terms,
      monthlyCharge,
    });
    expect(Math.abs(aprcOf(loan) - expected)).toBeLessThanOrEqual(1);
  });

  test('has no APRC when the opening fees equal the principal', () => {
    expect(aprcOf(makeLoan({ openingFees: 10_000_000 }))).toBeUndefined();
  });

  test('adds opening fees and monthly charges to the interest', () => {
    const loan = makeLoan({ openingFees: 50_000, monthlyCharge: 1000 });
    expect(totalCostOf(loan)).toBe(4_226_349 + 50_000 + 300 * 1000);
  });
});

describe('views of random loans', () => {
  const loans = listSeeds(100).map(createRandomLoan);

  test('the chart equals the summary balance at each month end', () => {
    for (const loan of loans) {
      const points = balanceLine(loan);
      expect(
        points.filter(([month, balance]) => balance !== balanceOn(loan, dayIn(month, 31))),
      ).toEqual([]);
    }
  });

  test('yearly interest adds up to the interest paid', () => {
    for (const loan of loans) {
      const expected = summarize(loan, scheduleOf(loan).endDate).interestPaid;
      expect(sumOf(totalsByYear(loan), (year) => year.interest)).toBe(expected);
    }
  });
});
