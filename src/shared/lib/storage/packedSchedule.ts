import { monthlyDays } from '@/shared/domain/dates';
import { baseMonthOf } from '@/shared/domain/engine/periods';
import type { ReviewLine, Row, Schedule } from '@/shared/domain/engine/schedule';
import type { LoanFacts } from '@/shared/domain/loan';
import type { Cents } from '@/shared/domain/money';

/** Consecutive rows that differ only in their interest. */
type Run = [
  opening: Cents,
  rate: Row['rate'],
  payment: Cents,
  estimated: boolean,
  pause: Row['pause'],
  interests: Cents[],
];

// As objects, the property names of the review lines would be half of the serialized cache.
function packReview(line: ReviewLine) {
  const { date, n, status, indexMonth, spread, rate, payment, previousPayment } = line;
  return [date, n, status, indexMonth, spread, rate, payment, previousPayment] as const;
}

type PackedReview = ReturnType<typeof packReview>;

function unpackReview(tuple: PackedReview): ReviewLine {
  const [date, n, status, indexMonth, spread, rate, payment, previousPayment] = tuple;
  return { date, n, status, indexMonth, spread, rate, payment, previousPayment };
}

export type PackedSchedule = Omit<Schedule, 'rows' | 'reviews'> & {
  runs: Run[];
  reviews: PackedReview[];
};

function continues(row: Row, previous: Row | undefined): boolean {
  return (
    previous?.balance === row.balance + row.principal &&
    previous.rate === row.rate &&
    previous.payment === row.payment &&
    previous.estimated === row.estimated &&
    previous.pause === row.pause
  );
}

export function packSchedule({ rows, reviews, ...rest }: Schedule): PackedSchedule {
  const runs: Run[] = [];
  let interests: Cents[] = [];
  for (const row of rows) {
    if (!continues(row, rows[row.n - 2])) {
      interests = [];
      const opening = row.balance + row.principal;
      runs.push([opening, row.rate, row.payment, row.estimated, row.pause, interests]);
    }
    interests.push(row.interest);
  }
  return { ...rest, runs, reviews: reviews.map(packReview) };
}

export function unpackSchedule(
  loan: LoanFacts,
  { runs, reviews, ...rest }: PackedSchedule,
): Schedule {
  const rows: Row[] = [];
  const base = baseMonthOf(loan);
  let n = 0;
  let lastRate = runs[0]?.[1];
  for (const [opening, rate, payment, estimated, pause, interests] of runs) {
    const dueDates = monthlyDays(loan.paymentDay)(base, base + n + interests.length);
    let balance = opening;
    for (const interest of interests) {
      const principal = payment - interest;
      balance -= principal;
      rows[n++] = {
        n,
        dueDate: dueDates[base + n]!,
        rate,
        payment,
        interest,
        principal,
        balance,
        estimated,
        isRateChange: rate !== lastRate,
        pause,
      };
      lastRate = rate;
    }
  }
  return { ...rest, rows, reviews: reviews.map(unpackReview) };
}
