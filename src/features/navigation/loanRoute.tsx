import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { Loan } from '@/shared/domain/loan';
import { useRecords } from '@/shared/lib/state/context';
import { MissingScreen } from './problemScreens';

export interface LoanProps {
  loan: Loan;
}

type LoanPage =
  'edit' | 'schedule' | 'reviews' | 'fill' | 'simulate' | 'outlook' | 'check' | 'history';

/** Routes carry ids and dates, never a name or an amount. */
export function openLoan(id: string, page?: LoanPage, params?: Record<string, string>): void {
  router.push({ pathname: `/loan/[id]${page ? `/${page}` : ''}`, params: { id, ...params } });
}

/** A route that finds its loan by the id in the path. */
export function loanRoute(Screen: ComponentType<LoanProps>) {
  return function LoanRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const loan = useRecords(({ loans }) => loans.find((each) => each.id === id));
    return loan ? <Screen key={id} loan={loan} /> : <MissingScreen what="loan" />;
  };
}
