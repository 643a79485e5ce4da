import type { ReviewLine } from '@/shared/domain/engine/schedule';
import { forecastReview, outcomeOfLine } from '@/shared/domain/euribor/forecast';
import type { EuriborTable } from '@/shared/domain/euribor/table';
import type { LoanFacts } from '@/shared/domain/loan';
import { plusSpread } from '@/shared/lib/format/loanWords';
import type { Wording } from '@/shared/lib/i18n/wording';

/** How an applied review's rate came about: "2.079% + 1.10% = 3.179%". */
export function reviewFormula(
  loan: LoanFacts,
  line: ReviewLine,
  { t, format }: Wording,
): string | undefined {
  const review = loan.reviews.find(({ date }) => date === line.date);
  const rate = format.rate(line.rate);
  if (!review || review.kind === 'skipped') return undefined;
  if (review.kind === 'letter') return t('reviews.fromLetter', { rate });
  const sum = `${format.rate(review.index)} ${plusSpread(line.spread, format)}`;
  return review.index + line.spread === line.rate
    ? `${sum} = ${rate}`
    : t('reviews.heldAt', { sum, rate });
}

/** What a coming review is expected to bring, and on which month's index. Nothing if unknown. */
export function describeNextReview(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
  { t, format }: Wording,
): string | undefined {
  if (line.status === 'skipped') return t('reviews.next.skipped');
  if (line.status === 'applied') {
    const { payment, change } = outcomeOfLine(line);
    return t('reviews.next.applied', {
      payment: format.money(payment),
      change: format.moneyChange(change),
    });
  }

  const forecast = forecastReview(loan, line, euribor);
  if (!forecast) return undefined;
  const { change, isOwnMonth } = forecast;
  const figures = {
    payment: format.money(forecast.payment),
    month: format.monthInWords(forecast.month),
  };
  if (isOwnMonth) {
    const direction = change > 0 ? 'rises' : change < 0 ? 'falls' : 'stays';
    return t(`reviews.next.${direction}`, { ...figures, change: format.money(Math.abs(change)) });
  }
  // An old index is often the last review's own, and would promise that nothing changes.
  return Math.abs(change) <= 1
    ? t('reviews.next.stale', figures)
    : t('reviews.next.early', { ...figures, change: format.moneyChange(change) });
}
