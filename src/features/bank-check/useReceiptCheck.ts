import { useState } from 'react';
import { type Explanation, explainReceipt } from '@/shared/domain/bank/explain';
import { type Receipt, reproduces } from '@/shared/domain/bank/receipt';
import type { Loan } from '@/shared/domain/loan';
import { nextTurn } from '@/shared/lib/queue';
import { useRecordsStore, useServices, useToday } from '@/shared/lib/state/context';

const SLICE_MS = 12;

export interface Finding {
  loan: Loan;
  receipt: Receipt;
  matches: boolean;
  explanations: Explanation[];
}

/** Runs the search in short slices, so that the screen stays responsive and shows progress. */
export function useReceiptCheck(loanId: string) {
  const { clock } = useServices();
  const store = useRecordsStore();
  const today = useToday();
  const [progress, setProgress] = useState<number>();
  const [finding, setFinding] = useState<Finding>();

  async function search(loan: Loan, receipt: Receipt): Promise<Explanation[]> {
    const steps = explainReceipt({ loan, receipt, today, euribor: store.records().euribor });
    for (let pauseAt = 0; ;) {
      const step = steps.next();
      if (step.done) return step.value;
      if (clock.monotonic() < pauseAt) continue;
      setProgress(step.value);
      await nextTurn();
      pauseAt = clock.monotonic() + SLICE_MS;
    }
  }

  async function check(receipt: Receipt): Promise<void> {
    const loan = store.records().loans.find(({ id }) => id === loanId);
    if (!loan) return;
    const matches = reproduces(loan, receipt);
    setFinding(undefined);
    setFinding({
      loan,
      receipt,
      matches,
      explanations: matches ? [] : await search(loan, receipt),
    });
    setProgress(undefined);
  }

  return { progress, finding, check };
}
