import { isRow, scheduleLines } from '@/features/schedule/scheduleLines';
import type { Day } from '@/shared/domain/dates';
import type { Loan } from '@/shared/domain/loan';
import type { Cents, Rate } from '@/shared/domain/money';
import type { Wording } from '@/shared/lib/i18n/wording';

/** The schedule as both exports list it, one entry for each installment or event. */
export interface ExportLine {
  n?: number;
  date: Day;
  note: string;
  rate?: Rate;
  payment?: Cents;
  interest?: Cents;
  principal?: Cents;
  fee?: Cents;
  adjustment?: Cents;
  balance?: Cents;
}

export function exportLines(loan: Loan, { t }: Wording): ExportLine[] {
  return scheduleLines(loan).map((line): ExportLine => {
    if (isRow(line)) {
      const notes = [
        line.isRateChange && t('reviews.newRate'),
        line.pause && t(`pause.kind.${line.pause}`),
        line.estimated && t('loan.estimated'),
      ];
      return { ...line, date: line.dueDate, note: notes.filter(Boolean).join(' · ') };
    }
    const event = { date: line.date, note: t(`schedule.${line.type}`) };
    if (line.type === 'change') return event;
    const { amount, balance } = line;
    if (line.type === 'statement') return { ...event, adjustment: amount, balance };
    const { accruedInterest: interest, fee } = line;
    return { ...event, payment: amount + interest, interest, principal: amount, fee, balance };
  });
}
