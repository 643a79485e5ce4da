import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

// Role queries skip the inactive screens, which stay in the DOM.
export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });

/** Matches a list row or card by part of its accessible name. */
export const getRow = (scope: Scope, name: string) => scope.getByRole('button', { name }).first();

export const getText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true }).first();

export const getInstallment = (page: Page, number: number) => getRow(page, `#${number},`);

export const getDialog = (page: Page) => page.getByRole('dialog');

export async function expectStat(scope: Scope, label: string, value: string) {
  const stat = scope.getByRole('group', { name: `${label}:` }).first();
  await expect(stat).toHaveAccessibleName(`${label}: ${value}`);
}
