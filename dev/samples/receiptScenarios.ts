import type { Cause, Inquiry } from '@/shared/domain/bank/causes';
import { type Receipt, reproduces } from '@/shared/domain/bank/receipt';
import { plusDays, plusMonths } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { fillOverdueReviews } from '@/shared/domain/euribor/fill';
import type { Loan } from '@/shared/domain/loan';
import { installmentsPaidBy } from '@/shared/domain/summary';
import { REVIEW_PERIODS, TENORS } from '@/shared/domain/terms';
import { sampleEuribor } from './euribor';
import { makeLoan, variableTerms } from './loans';
import { type Random, seededRandom } from './random';

type CauseKind = Cause['kind'];

export interface ReceiptScenario {
  inquiry: Inquiry;
  /** The differences between the entered loan and the loan that produced the receipt. */
  expectedKinds: CauseKind[];
}

const TODAY = '2026-08-20';
const EURIBOR = sampleEuribor(TODAY);
const CAUSE_KINDS: CauseKind[] = [
  'indexMonth',
  'dayCount',
  'firstDueDate',
  'firstPeriodByDays',
  'indexFloor',
  'minRate',
  'reviewShift',
  'spread',
  'charge',
];

/** Returns a function that builds one random mortgage, with the differences named in `kinds`. */
function createLoanBuilder({ between, pick }: Random): (kinds: CauseKind[]) => Loan {
  const paymentDay = between(1, 28);
  const paymentDate = plusMonths(plusDays('2005-01-01', paymentDay - 1), between(0, 190));
  const startDate = plusDays(paymentDate, between(1, 28) - paymentDay);
  const tenorIndex = between(0, 2);
  const reviewMonths = REVIEW_PERIODS[tenorIndex]!;
  const spread = between(8, 40) * 500;
  const initialVariableRate = between(150, 450) * 100;
  const contract = {
    principal: between(60, 400) * 100_000,
    termMonths: pick([300, 360, 420, 480]),
    startDate,
    paymentDay,
  };
  const alternative = {
    indexLagMonths: pick([2, 3] as const),
    dayCount: pick(['ACT/360', 'ACT/365'] as const),
    minRate: between(4, 14) * 2500,
    reviewShift: pick([-1, 1]),
    spread: spread + pick([-3000, -1000, 500, 2500, 5000]),
    monthlyCharge: between(300, 6000),
  };

  return (kinds) => {
    const reviewShift = kinds.includes('reviewShift') ? alternative.reviewShift : 0;
    const loan = makeLoan({
      ...contract,
      dayCount: kinds.includes('dayCount') ? alternative.dayCount : '30/360',
      firstDueDate: kinds.includes('firstDueDate') ? plusMonths(paymentDate, 2) : undefined,
      firstPeriodByDays: kinds.includes('firstPeriodByDays'),
      monthlyCharge: kinds.includes('charge') ? alternative.monthlyCharge : 0,
      terms: variableTerms({
        indexTenor: TENORS[tenorIndex]!,
        reviewMonths,
        initialVariableRate,
        firstReviewDate: plusMonths(startDate, reviewMonths + reviewShift),
        spread: kinds.includes('spread') ? alternative.spread : spread,
        indexLagMonths: kinds.includes('indexMonth') ? alternative.indexLagMonths : 1,
        minRate: kinds.includes('minRate') ? alternative.minRate : 0,
        indexFloorAtZero: kinds.includes('indexFloor'),
      }),
    });
    return fillOverdueReviews(loan, EURIBOR, TODAY);
  };
}

function createReceipt(loan: Loan, number: number): Receipt {
  const { dueDate, payment, interest, balance } = scheduleOf(loan).rows[number - 1]!;
  return { dueDate, payment: payment + loan.monthlyCharge, interest, balance };
}

/** Returns a loan entered with one or two errors, each of which changes the receipt. */
export function createReceiptScenario(seed: number): ReceiptScenario {
  const random = seededRandom(seed);
  const causeCount = 1 + (seed % 2);
  for (;;) {
    const buildLoan = createLoanBuilder(random);
    const kinds = Array.from({ length: causeCount }, () => random.pick(CAUSE_KINDS));
    const actualLoan = buildLoan(kinds);
    const number = kinds.includes('firstPeriodByDays')
      ? 1
      : installmentsPaidBy(actualLoan, TODAY) - random.between(0, 12);
    const receipt = createReceipt(actualLoan, number);
    const hasRedundantCause = kinds.some((_, index) =>
      reproduces(buildLoan(kinds.filter((_, otherIndex) => otherIndex !== index)), receipt),
    );
    if (!hasRedundantCause) {
      return {
        inquiry: { loan: buildLoan([]), receipt, euribor: EURIBOR, today: TODAY },
        expectedKinds: kinds,
      };
    }
  }
}
