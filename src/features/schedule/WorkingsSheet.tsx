import type { LoanProps } from '@/features/navigation/loanRoute';
import { chargesFirstPeriodByDays } from '@/shared/domain/engine/periods';
import type { Row } from '@/shared/domain/engine/schedule';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { Loan } from '@/shared/domain/loan';
import { periodOf } from '@/shared/domain/workings';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Note } from '@/shared/ui/layout';
import { FactRow, ListCard } from '@/shared/ui/List';
import { Sheet } from '@/shared/ui/overlay/Sheet';

function reasonForPayment(loan: Loan, row: Row) {
  if (row.balance === 0) return 'last';
  if (row.pause) return row.pause;
  if (row.n === 1 && chargesFirstPeriodByDays(loan)) return 'oddFirst';
  return row.principal === 0 ? 'interestAbove' : 'constant';
}

function reasonForOpening(loan: Loan, row: Row) {
  const previous = scheduleOf(loan).rows[row.n - 2];
  if (row.balance + row.principal !== (previous?.balance ?? loan.principal)) return 'afterEvents';
  return previous ? 'previous' : 'start';
}

/** How one installment was worked out, in its own numbers. */
export function WorkingsSheet({
  loan,
  row,
  onClose,
}: LoanProps & { row: Row; onClose: () => void }) {
  const { t, format } = useWording();
  const { money, amount } = format;
  const opening = row.balance + row.principal;
  const period = periodOf(loan, row.n);
  const share = period
    ? `× ${t('common.days', { count: period.days })} ÷ ${period.daysInYear}`
    : '÷ 12';
  const less = (cents: number) => `${cents < 0 ? '+' : '−'} ${amount(Math.abs(cents))}`;

  return (
    <Sheet
      title={t('workings.title', { n: row.n, date: format.day(row.dueDate) })}
      onClose={onClose}
    >
      <ListCard>
        <FactRow
          label={t('workings.opening')}
          value={money(opening)}
          detail={t(`workings.openingIs.${reasonForOpening(loan, row)}`)}
        />
        <FactRow
          label={t('loan.interest')}
          value={money(row.interest)}
          detail={`${amount(opening)} × ${format.rate(row.rate)} ${share}`}
        />
        <FactRow
          label={t('loan.payment')}
          value={money(row.payment)}
          detail={t(`workings.paymentIs.${reasonForPayment(loan, row)}`, {
            rate: format.rate(row.rate),
          })}
        />
        <FactRow
          label={t('loan.principal')}
          value={money(row.principal)}
          detail={`${amount(row.payment)} ${less(row.interest)}`}
        />
        <FactRow
          label={t('workings.closing')}
          value={money(row.balance)}
          detail={`${amount(opening)} ${less(row.principal)}`}
        />
      </ListCard>
      {loan.monthlyCharge > 0 && (
        <Note>{t('workings.withCharge', { total: money(row.payment + loan.monthlyCharge) })}</Note>
      )}
      {row.estimated && <Note>{t('workings.estimated')}</Note>}
    </Sheet>
  );
}
