import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { type Cents, CENTS_PER_UNIT, ONE_PERCENT } from '@/shared/domain/money';
import { balanceOn } from '@/shared/domain/summary';
import type { z } from 'zod';
import type { caseSchema } from './caseFormat';

const money = (cents: Cents) => (cents / CENTS_PER_UNIT).toFixed(2);

export function replayCase({ id, loan, today = loan.startDate }: z.infer<typeof caseSchema>) {
  const { rows, totalInterest, prepayments, adjustments } = scheduleOf(loan);
  return {
    id,
    installments: rows.length,
    totalInterest: money(totalInterest),
    outstanding: money(balanceOn(loan, today)),
    prepayments: prepayments.map((line) => ({
      date: line.date,
      amount: money(line.amount),
      fee: money(line.fee),
      accruedInterest: money(line.accruedInterest),
    })),
    adjustments: adjustments.map((line) => ({ date: line.date, amount: money(line.amount) })),
    rows: rows.map((row) => ({
      n: row.n,
      dueDate: row.dueDate,
      rate: (row.rate / ONE_PERCENT).toFixed(4),
      payment: money(row.payment),
      interest: money(row.interest),
      principal: money(row.principal),
      balance: money(row.balance),
      estimated: row.estimated,
    })),
  };
}
