import { type Day, plusMonths } from '@/shared/domain/dates';
import { fillOverdueReviews } from '@/shared/domain/euribor/fill';
import { type Loan, LOAN_DEFAULTS } from '@/shared/domain/loan';
import {
  INDEX_CLAUSE_DEFAULTS,
  type RateTerms,
  REVIEW_PERIODS,
  TENORS,
} from '@/shared/domain/terms';
import { sampleEuribor } from './euribor';
import { seededRandom } from './random';

const CREATED = '2025-01-01T00:00:00.000Z';
const CLAUSE = {
  ...INDEX_CLAUSE_DEFAULTS,
  indexTenor: 'EURIBOR_12M',
  spread: 10_000,
  reviewMonths: 12,
} as const;

type TermsOf<Type> = Extract<RateTerms, { rateType: Type }>;

export const fixedTerms = (fixedRate: number): RateTerms => ({ rateType: 'fixed', fixedRate });

export const variableTerms = (terms: Partial<TermsOf<'variable'>> = {}): RateTerms => ({
  ...CLAUSE,
  rateType: 'variable',
  initialVariableRate: 30_000,
  firstReviewDate: '2026-01-15',
  ...terms,
});

export const mixedTerms = (terms: Partial<TermsOf<'mixed'>> = {}): RateTerms => ({
  ...CLAUSE,
  rateType: 'mixed',
  fixedRate: 30_000,
  fixedMonths: 60,
  ...terms,
});

/** 100,000.00 at 3 % over 300 months from 15 January 2025, unless told otherwise. */
export const makeLoan = (loan: Partial<Loan> = {}): Loan => ({
  ...LOAN_DEFAULTS,
  id: 'flat',
  name: 'Flat',
  kind: 'mortgage',
  principal: 10_000_000,
  startDate: '2025-01-15',
  termMonths: 300,
  paymentDay: 15,
  terms: fixedTerms(30_000),
  createdAt: CREATED,
  updatedAt: CREATED,
  ...loan,
});

function upToDate(loans: Loan[], today: Day): Loan[] {
  const euribor = sampleEuribor(today);
  return loans.map((loan) => fillOverdueReviews(loan, euribor, today));
}

export function sampleLoans(today: Day): Loan[] {
  const monthsAgo = (months: number) => plusMonths(`${today.slice(0, 8)}01`, -months);
  return upToDate(
    [
      makeLoan({
        principal: 15_000_000,
        startDate: '2012-09-05',
        termMonths: 360,
        paymentDay: 5,
        terms: variableTerms({
          spread: 11_000,
          initialVariableRate: 35_000,
          firstReviewDate: '2013-09-05',
          indexLagMonths: 2,
        }),
        prepayments: [
          { id: 'bonus', date: '2017-12-20', amount: 1_000_000, mode: 'term', feeRate: 0 },
          { id: 'savings', date: '2023-06-05', amount: 1_500_000, mode: 'payment', feeRate: 0 },
        ],
      }),
      makeLoan({
        id: 'car',
        name: 'Car',
        kind: 'car',
        principal: 1_800_000,
        startDate: monthsAgo(21),
        termMonths: 60,
        paymentDay: 1,
        terms: fixedTerms(0),
      }),
      makeLoan({
        id: 'porto',
        name: 'Casa no Porto',
        principal: 12_000_000,
        startDate: '2008-02-02',
        termMonths: 480,
        paymentDay: 2,
        terms: variableTerms({
          indexTenor: 'EURIBOR_3M',
          reviewMonths: 3,
          spread: 3000,
          minRate: -10_000,
          initialVariableRate: 46_000,
          firstReviewDate: '2008-05-02',
        }),
      }),
      makeLoan({
        id: 'studio',
        name: 'Studio',
        principal: 9_000_000,
        startDate: monthsAgo(58),
        paymentDay: 1,
        terms: mixedTerms({ fixedRate: 14_500, spread: 7500 }),
      }),
      makeLoan({
        id: 'kitchen',
        name: 'Kitchen',
        kind: 'personal',
        principal: 800_000,
        startDate: '2018-03-10',
        termMonths: 36,
        paymentDay: 10,
        terms: fixedTerms(69_500),
      }),
    ],
    today,
  );
}

/** The longest name and the widest figures that a screen must fit. */
export const extremeLoan = (today: Day): Loan =>
  makeLoan({
    id: 'largest',
    name: 'Moradia de férias da família em Vilamour',
    principal: 1_000_000_000,
    startDate: plusMonths(today, -14),
    termMonths: 480,
    terms: variableTerms({
      initialVariableRate: 249_999,
      spread: 200_000,
      firstReviewDate: plusMonths(today, -2),
    }),
  });

export function manyLoans(count: number, today: Day, seed = 1): Loan[] {
  const { between } = seededRandom(seed);
  const loans = Array.from({ length: count }, (_, position) => {
    const startDate = plusMonths(today, -between(100, 180));
    const period = between(0, 2);
    const reviewMonths = REVIEW_PERIODS[period]!;
    return makeLoan({
      id: `many-${position + 1}`,
      name: `Loan ${position + 1}`,
      principal: between(50_000, 400_000) * 100,
      startDate,
      termMonths: between(240, 480),
      paymentDay: between(1, 28),
      terms: variableTerms({
        indexTenor: TENORS[period]!,
        reviewMonths,
        spread: between(30, 200) * 100,
        firstReviewDate: plusMonths(startDate, reviewMonths),
      }),
    });
  });
  return upToDate(loans, today);
}
