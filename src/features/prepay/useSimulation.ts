import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Loan } from '@/shared/domain/loan';
import { compareModes } from '@/shared/domain/prepay/simulate';
import type { Plan, Simulation } from '@/shared/domain/prepay/simulation';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { isJsonEqual } from '@/shared/lib/isJsonEqual';
import { useToday } from '@/shared/lib/state/context';
import { editLoan } from '@/shared/lib/state/edits';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { useSave } from '@/shared/ui/useSave';
import { useStableValue } from '@/shared/ui/useStableValue';
import { feeRule, planSchema, textsOfPlan } from './planTexts';

/** The Simulate screen's form and figures, typed afresh or reopened from a saved simulation. */
export function useSimulation(loan: Loan) {
  const { format } = useWording();
  const today = useToday();
  const save = useSave();
  const textsOf = (plan?: Plan) => textsOfPlan(loan, plan, today, format);
  const form = useSchemaForm(textsOf(), (rules, texts) => planSchema(loan, rules, texts), 'all');
  const plan = useStableValue(form.parsed);
  const fresh = useMemo(() => plan && compareModes(loan, plan), [loan, plan]);

  const [openedId, setOpenedId] = useState<string>();
  const candidate = loan.simulations.find(({ id }) => id === openedId);
  // Its saved figures stand until something other than the mode is changed.
  const opened =
    candidate && isJsonEqual({ ...form.texts, mode: candidate.plan.mode }, textsOf(candidate.plan))
      ? candidate
      : undefined;
  const outdated =
    opened && !isJsonEqual(opened.comparison, fresh?.comparison) ? opened : undefined;

  const rememberFee = useEffectEvent(() => {
    const prepaymentFeeRate = feeRule(form.rules).safeParse(form.texts.feeRate).data;
    if (opened || prepaymentFeeRate === undefined || !form.isChanged('feeRate')) return;
    if (prepaymentFeeRate !== loan.prepaymentFeeRate)
      void save(editLoan(loan.id, () => ({ prepaymentFeeRate })));
  });
  useEffect(() => () => rememberFee(), []);

  return {
    form,
    plan,
    fresh,
    outdated,
    comparison: opened?.comparison ?? fresh?.comparison,
    open(simulation: Simulation) {
      setOpenedId(simulation.id);
      form.reset(textsOf(simulation.plan));
    },
  };
}
