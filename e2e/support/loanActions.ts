import { expect, type Page } from '@playwright/test';
import type { Loan } from '@/shared/domain/loan';
import type { BrowserSeed } from '../../dev/seedBrowser';
import { clickButton, fillFields, openApp, selectRadio } from './actions';

export const CONTRACT_FIELDS = {
  Name: 'Flat',
  Principal: '100000',
  Term: '300',
  'Start date': '15/01/2025',
};

/** Adds a loan through the form, starting from Home and ending on Loan detail. */
export async function addLoan(
  page: Page,
  rateType = 'Fixed',
  fields: Record<string, string> = { 'Annual rate': '3' },
) {
  const values = { ...CONTRACT_FIELDS, ...fields };
  await clickButton(page, 'Add a loan');
  await selectRadio(page, rateType);
  await fillFields(page, values);
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: values.Name, exact: true })).toBeVisible();
}

/** Opens Loan detail, or its `subpath`, with `loan` as the only stored loan. */
export function openLoan(page: Page, loan: Loan, subpath = '', phone: BrowserSeed['phone'] = {}) {
  return openApp(page, `/loan/${loan.id}${subpath}`, { records: { loans: [loan] }, phone });
}

export const formatEuros = (cents: number) =>
  (cents / 100).toLocaleString('en-IE', { style: 'currency', currency: 'EUR' });
