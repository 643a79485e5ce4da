import type { YearTotals } from '@/shared/domain/years';
import { describeTerms } from '@/shared/lib/format/loanWords';
import type { Wording } from '@/shared/lib/i18n/wording';
import type { BadgeProps } from '@/shared/ui/Badge';
import type { ColorName } from '@/shared/ui/theme';
import { isRow, type ScheduleLine } from './scheduleLines';

/** What one row of the table shows: four columns of two lines each. */
export interface TableRowContent {
  when: string;
  number?: string;
  badge?: BadgeProps;
  paid?: boolean;
  isCurrent?: boolean;
  ground?: ColorName;
  payment?: string;
  underPayment?: string;
  principal?: string;
  interest?: string;
  balance?: string;
  /** In place of the figures. */
  note?: string;
}

export function monthRow(
  line: ScheduleLine,
  installmentsPaid: number,
  wording: Wording,
): TableRowContent {
  const { t, format } = wording;
  if (isRow(line)) {
    const isCurrent = line.n === installmentsPaid + 1;
    const badges: (BadgeProps | false | null)[] = [
      isCurrent && { tone: 'primary', label: t('schedule.next') },
      line.pause && { tone: 'neutral', label: t(`pause.short.${line.pause}`) },
      line.estimated && { tone: 'neutral', label: t('loan.estimated') },
      line.isRateChange && { tone: 'attention', label: t('reviews.newRate') },
    ];
    return {
      when: format.day(line.dueDate),
      number: `#${line.n}`,
      badge: badges.find(Boolean) || undefined,
      paid: line.n <= installmentsPaid,
      isCurrent,
      ground: line.isRateChange ? 'attentionSurface' : undefined,
      payment: format.amount(line.payment),
      underPayment: format.rate(line.rate),
      principal: format.amount(line.principal),
      interest: format.amount(line.interest),
      balance: format.amount(line.balance),
    };
  }

  const when = format.day(line.date);
  const label = t(`schedule.${line.type}`);
  switch (line.type) {
    case 'prepayment':
      return {
        when,
        badge: { tone: 'primary', label },
        ground: 'savingSurface',
        payment: format.amount(line.amount + line.accruedInterest),
        principal: format.amount(line.amount),
        interest: format.amount(line.accruedInterest),
        balance: format.amount(line.balance),
      };
    case 'statement':
      return {
        when,
        badge: { tone: 'neutral', label },
        note: t('schedule.adjustment', { amount: format.moneyChange(line.amount) }),
        balance: format.amount(line.balance),
      };
    case 'change':
      return {
        when,
        badge: { tone: 'attention', label },
        ground: 'attentionSurface',
        note: describeTerms(line.terms, wording),
      };
  }
}

export function yearRow(
  totals: YearTotals,
  thisYear: number,
  { t, format }: Wording,
): TableRowContent {
  const principal = totals.principal + totals.prepaid;
  const badges: (BadgeProps | false)[] = [
    totals.prepaid > 0 && { tone: 'saving', label: t('schedule.prepayment') },
    totals.estimated && { tone: 'neutral', label: t('loan.estimated') },
  ];
  return {
    when: String(totals.year),
    badge: badges.find(Boolean) || undefined,
    paid: totals.year < thisYear,
    isCurrent: totals.year === thisYear,
    payment: format.amount(principal + totals.interest),
    underPayment: String(totals.installments),
    principal: format.amount(principal),
    interest: format.amount(totals.interest),
    balance: format.amount(totals.closingBalance),
  };
}

/** A row as a screen reader says it, with each figure named. */
export function spokenRow(row: TableRowContent, head: TableRowContent, paidWord: string): string {
  const figures = (['payment', 'underPayment', 'principal', 'interest', 'balance'] as const).map(
    (column) => row[column] && `${head[column]} ${row[column]}`,
  );
  return [row.number, row.when, row.paid && paidWord, row.badge?.label, row.note, ...figures]
    .filter(Boolean)
    .join(', ');
}
