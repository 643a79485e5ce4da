import { reviewFormula } from '@/features/reviews/describeReview';
import { aprcOf, totalCostOf } from '@/shared/domain/cost';
import type { Day } from '@/shared/domain/dates';
import { dueDateOf } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { Loan } from '@/shared/domain/loan';
import { hasFetchedReviews, summarize, termsAt } from '@/shared/domain/summary';
import { totalsByYear } from '@/shared/domain/years';
import { describeTerms } from '@/shared/lib/format/loanWords';
import type { Wording } from '@/shared/lib/i18n/wording';
import { textOf } from '@/shared/ui/form/fieldRules';
import { reportPage, type ReportSection } from './reportPage';
import { exportLines } from './scheduleTable';

function termsSection(loan: Loan, wording: Wording): ReportSection {
  const { t, format } = wording;
  const { terms } = loan;
  const rows = [
    [t('form.kind'), t(`loan.kind.${loan.kind}`)],
    [t('form.fromStart.principal'), format.money(loan.principal)],
    [t('form.fromStart.date'), format.day(loan.startDate)],
    [t('form.firstDueDate'), format.day(dueDateOf(loan, 1))],
    [t('form.fromStart.term'), t('common.months', { count: loan.termMonths })],
    [t('loan.rate'), describeTerms(terms, wording)],
    ...(terms.rateType === 'fixed'
      ? []
      : [
          [t('form.fromStart.rate'), textOf(terms.initialVariableRate, format.rate)],
          [t('form.reviewPeriod'), t('common.months', { count: terms.reviewMonths })],
          [t('form.indexMonth'), t('reviews.lag', { count: terms.indexLagMonths })],
          [t('form.minRate'), format.rate(terms.minRate)],
          [t('form.maxRate'), format.rate(terms.maxRate)],
          [t('form.indexFloor'), terms.indexFloorAtZero ? '✓' : ''],
        ]),
    [t('form.dayCount'), t(`loan.dayCount.${loan.dayCount}`)],
    [t('form.openingFees'), textOf(loan.openingFees || undefined, format.money)],
    [t('form.monthlyCharge'), textOf(loan.monthlyCharge || undefined, format.money)],
    ...scheduleOf(loan).changes.map(({ date, n }) => [
      `${t('change.title')}, ${format.day(date)}`,
      describeTerms(termsAt(loan, n), wording),
    ]),
  ];
  return { title: t('export.terms'), rows: rows.filter(([, value]) => value) };
}

function summarySection(loan: Loan, today: Day, { t, format }: Wording): ReportSection {
  const summary = summarize(loan, today);
  const last = scheduleOf(loan).rows.at(-1);
  const rows = [
    [
      t(summary.estimated ? 'loan.outstandingEstimated' : 'loan.outstanding'),
      format.money(summary.outstanding),
    ],
    [t('loan.currentPayment'), textOf(summary.next?.payment, format.money)],
    [t('loan.principalRepaid'), format.money(summary.principalRepaid)],
    [t('loan.interestPaid'), format.money(summary.interestPaid)],
    [t(summary.next ? 'loan.ends' : 'loan.ended'), format.day(summary.endDate)],
    [t('loan.totalCost'), format.money(totalCostOf(loan))],
    [t('loan.aprc'), textOf(aprcOf(loan), format.rate)],
  ];
  return {
    title: t('export.summary'),
    note: last?.estimated ? t('loan.assumes', { rate: format.rate(last.rate) }) : undefined,
    rows: rows.filter(([, value]) => value),
  };
}

export function reportHtml(
  loan: Loan,
  { today, source }: { today: Day; source: string },
  wording: Wording,
): string {
  const { t, format } = wording;
  const { amount, day } = format;
  const { reviews, prepayments } = scheduleOf(loan);

  return reportPage(
    format.language,
    loan.name,
    t('export.madeOn', { date: format.dayInWords(today), symbol: format.symbol }),
    [
      termsSection(loan, wording),
      summarySection(loan, today, wording),
      {
        title: t('reviews.title'),
        note: hasFetchedReviews(loan) ? t('reviews.credit', { source }) : undefined,
        head: [t('common.date'), t('loan.rate'), t('loan.payment'), t('export.note')],
        rows: reviews
          .filter((line) => line.date <= today || line.status !== 'pending')
          .map((line) => [
            day(line.date),
            reviewFormula(loan, line, wording) ?? format.rate(line.rate),
            amount(line.payment),
            t(`reviews.status.${line.status}`),
          ]),
      },
      {
        title: t('export.prepayments'),
        head: [
          t('common.date'),
          t('common.amount'),
          t('payoff.accrued'),
          t('prepayment.feeAmount'),
          t('prepayment.effect'),
        ],
        rows: prepayments.map((line) => [
          day(line.date),
          ...[line.amount, line.accruedInterest, line.fee].map(amount),
          line.balance === 0 ? t('loan.paidOff') : t(`prepayment.mode.${line.mode}`),
        ]),
      },
      {
        title: t('export.byYear'),
        note: t('export.byYearNote'),
        head: [
          t('schedule.year'),
          t('loan.interest'),
          t('loan.principal'),
          t('export.prepayments'),
          t('prepayment.feeAmount'),
          t('export.yearEnd'),
          t('export.note'),
        ],
        rows: totalsByYear(loan).map((year) => [
          String(year.year),
          ...[year.interest, year.principal, year.prepaid, year.fees, year.closingBalance].map(
            amount,
          ),
          year.estimated ? t('loan.estimated') : '',
        ]),
      },
      {
        title: t('schedule.title'),
        head: [
          t('schedule.number'),
          t('common.date'),
          t('loan.rate'),
          t('loan.payment'),
          t('loan.interest'),
          t('loan.principal'),
          t('loan.balance'),
          t('export.note'),
        ],
        rows: exportLines(loan, wording).map((line) => [
          textOf(line.n, String),
          day(line.date),
          textOf(line.rate, format.rate),
          ...[line.payment, line.interest, line.principal, line.balance].map((cents) =>
            textOf(cents, amount),
          ),
          `${line.note} ${textOf(line.adjustment, format.moneyChange)}`.trim(),
        ]),
      },
    ],
  );
}
