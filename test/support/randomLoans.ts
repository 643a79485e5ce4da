import { plusDays, plusMonths } from '@/shared/domain/dates';
import { buildSchedule } from '@/shared/domain/engine/buildSchedule';
import { DAY_COUNTS, type Loan } from '@/shared/domain/loan';
import { fixedTerms, makeLoan, mixedTerms, variableTerms } from '../../dev/samples/loans';
import { type Random, seededRandom } from '../../dev/samples/random';

export const listSeeds = (seedCount: number) =>
  Array.from({ length: seedCount }, (_, index) => index + 1);

const pickRate = ({ pick, between }: Random) =>
  pick([0, between(-10_000, 250_000), between(1, 600) * 100, between(1, 6000) * 10]);

function createRandomTerms(random: Random, startDate: string, termMonths: number) {
  const { pick, between } = random;
  const clause = {
    spread: between(-20, 300) * 100,
    reviewMonths: pick([12, 6, 3]),
    indexLagMonths: pick([1, 2, 3]),
    minRate: pick([0, -10_000, 20_000]),
    maxRate: pick([250_000, 45_000]),
    indexFloorAtZero: pick([true, false]),
  };
  const rateType = pick(termMonths > 1 ? ['fixed', 'variable', 'mixed'] : ['fixed', 'variable']);
  if (rateType === 'fixed') return fixedTerms(pickRate(random));
  if (rateType === 'variable') {
    const firstReviewDate = plusDays(startDate, between(0, 400));
    return variableTerms({ ...clause, firstReviewDate, initialVariableRate: pickRate(random) });
  }
  return mixedTerms({
    ...clause,
    fixedRate: pickRate(random),
    fixedMonths: between(1, termMonths - 1),
    initialVariableRate: pick([undefined, pickRate(random)]),
  });
}

/** Returns a loan without events. Its values span the full allowed ranges. */
export function createRandomContract(random: Random): Loan {
  const { pick, between } = random;
  const startDate = plusDays('1995-01-01', between(0, 14_000));
  const termMonths = pick([between(1, 24), between(25, 480), 480]);
  const paymentDay = between(1, 28);
  const paymentDate = `${startDate.slice(0, 8)}${String(paymentDay).padStart(2, '0')}`;
  return makeLoan({
    principal: pick([between(100, 5000), between(1e5, 5e7), between(5e7, 1e9), 1e9]),
    startDate,
    termMonths,
    paymentDay,
    terms: createRandomTerms(random, startDate, termMonths),
    dayCount: pick(DAY_COUNTS),
    firstDueDate: pick([undefined, undefined, plusMonths(paymentDate, between(1, 3))]),
    firstPeriodByDays: pick([true, false]),
  });
}

const pickEventDate = (loan: Loan, { between }: Random) =>
  plusDays(loan.startDate, between(0, loan.termMonths * 28));

export const EVENT_LISTS = ['changes', 'pauses', 'statements', 'prepayments', 'reviews'] as const;

/** Returns undefined for `reviews` when the loan has no pending review. */
export function createRandomEvent(loan: Loan, list: string, random: Random) {
  const { pick, between } = random;
  const { rows, reviews } = buildSchedule(loan);
  const id = `${list}-${between(1, 1e9)}`;
  const date = pick([pick(rows)?.dueDate ?? loan.startDate, pickEventDate(loan, random)]);
  const remaining = pick([undefined, between(1, 480)]);
  switch (list) {
    case 'changes':
      return { id, date, remaining, terms: createRandomTerms(random, date, remaining ?? 60) };
    case 'pauses':
      return {
        id,
        date,
        kind: pick(['interestOnly', 'holiday']),
        months: between(1, 18),
        extendsTerm: pick([true, false]),
      };
    case 'statements':
      return {
        id,
        date,
        remaining,
        balance: between(1, loan.principal),
        payment: pick([undefined, Math.ceil(loan.principal / between(5, 300))]),
        rate: pick([undefined, pickRate(random)]),
      };
    case 'prepayments':
      return {
        id,
        date,
        amount: Math.ceil(loan.principal / between(3, 200)),
        mode: pick(['term', 'payment']),
        feeRate: pick([0, 2500, 20_000]),
      };
    default: {
      const line = pick(reviews.filter(({ status }) => status === 'pending'));
      const spread = pick([undefined, between(0, 200) * 100]);
      const review = pick([
        { kind: 'skipped' },
        { kind: 'manual', index: between(-600, 5500) * 10, spread },
        { kind: 'letter', rate: pickRate(random), spread },
      ]);
      return line && { ...review, date: line.date };
    }
  }
}

export const appendEvent = (loan: Loan, list: string, event): Loan =>
  event ? { ...loan, [list]: [...loan[list], event] } : loan;

/** Returns a loan with a random mix of every kind of event, including some the forms reject. */
export function createRandomLoan(seed: number): Loan {
  const random = seededRandom(seed);
  let loan = createRandomContract(random);
  for (const list of EVENT_LISTS) {
    const eventCount = random.between(0, list === 'reviews' || list === 'prepayments' ? 6 : 2);
    for (let index = 0; index < eventCount; index++) {
      loan = appendEvent(loan, list, createRandomEvent(loan, list, random));
    }
  }
  return loan;
}
