import { makeLoan, manyLoans, variableTerms } from '../dev/samples/loans';
import {
  clickButton,
  clickDevControl,
  openApp,
  openTab,
  readPhoneState,
  scrollToFirstInstallment,
  selectRadio,
  TODAY,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addLoan, openLoan } from './support/loanActions';
import {
  expectStat,
  getButton,
  getDialog,
  getInstallment,
  getRow,
  getText,
} from './support/locators';

test('check 1: a fresh install shows the empty state', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, 'Add your first loan')).toBeVisible();
  await expect(page.getByText('Outstanding today')).toHaveCount(0);
});

test('check 2: 100,000 at 3% over 300 months pays 474.21', async ({ page }) => {
  await openApp(page);
  await addLoan(page);
  await expectStat(page, 'Current payment', '€474.21');

  await clickButton(page, 'Schedule');
  await scrollToFirstInstallment(page);
  await expect(getInstallment(page, 1)).toHaveAccessibleName(/Principal 224\.21, Interest 250\.00/);
});

test('check 3: the schedule ends at 0.00 and repays 100,000.00', async ({ page }) => {
  // The viewport is tall enough for the virtualized list to render all 300 rows.
  await page.setViewportSize({ width: 390, height: 15_200 });
  await openLoan(page, makeLoan({ startDate: '2026-08-15' }), '/schedule');
  const rows = page.getByRole('button', { name: /^#\d+,/ });
  await expect(rows).toHaveCount(300);
  await expect(getInstallment(page, 300)).toHaveAccessibleName(/Balance 0\.00$/);

  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const principalCents = labels.map((label) =>
    Number(/Principal ([\d.]+)/.exec(label)[1].replace('.', '')),
  );
  expect(principalCents.reduce((total, cents) => total + cents)).toBe(10_000_000);
});

test('check 11: deleting a loan removes its card, schedule, reviews and notifications', async ({
  page,
}) => {
  const countNotifications = async () => (await readPhoneState(page)).pending?.length;
  await openLoan(page, makeLoan({ terms: variableTerms(), remindersOn: true }), '', {
    askedForNotifications: true,
  });
  await expect.poll(countNotifications).toBe(14);

  await clickButton(page, 'Delete loan');
  await clickButton(page, 'Delete');

  await expect(getButton(page, 'Add your first loan')).toBeVisible();
  await expect.poll(countNotifications).toBe(0);
  for (const path of ['/loan/flat/schedule', '/loan/flat/reviews']) {
    await page.goto(path);
    await expect(getText(page, 'Loan not found')).toBeVisible();
  }
});

test('check 12: the stored data is not readable as plain text', async ({ page }) => {
  await openApp(page);
  await addLoan(page, 'Fixed', { Name: 'Seaside cottage', 'Annual rate': '3' });

  const entries = await page.evaluate(() => Object.entries(localStorage));
  expect(entries.map(([key]) => key)).toContain('quitanza/records/a');
  for (const [, value] of entries) {
    expect(value + Buffer.from(value, 'base64').toString('latin1')).not.toMatch(
      /Seaside|10000000|principal/,
    );
  }
});

test('a saved loan survives a reload', async ({ page }) => {
  await openApp(page);
  await addLoan(page);
  await page.goto('/');
  await expectStat(page, 'Payment', '€474.21');
});

test('the schedule opens on the current row', async ({ page }) => {
  await openLoan(page, makeLoan({ startDate: '2012-01-15' }), '/schedule');
  await expect(getRow(page, '#176, 15 Sep 2026, Next')).toBeInViewport();
});

test('the schedule of a paid-off loan opens on its last row', async ({ page }) => {
  await openLoan(page, makeLoan({ startDate: '1999-01-15' }), '/schedule');
  await expect(getInstallment(page, 300)).toBeInViewport();
});

test('a year row opens the months of that year', async ({ page }) => {
  await openLoan(page, makeLoan(), '/schedule');
  await selectRadio(page, 'Years');
  await getRow(page, '2030,').click();
  await expect(getRow(page, '15 Jan 2030')).toBeInViewport();
});

test('a schedule row explains its interest with its own numbers', async ({ page }) => {
  await openLoan(page, makeLoan({ startDate: '2026-08-15', dayCount: 'ACT/360' }), '/schedule');
  await getInstallment(page, 1).click();
  await expect(getDialog(page)).toContainText('€258.33100,000.00 × 3.00% × 31 days ÷ 360');
});

test('touching the chart reads out a month', async ({ page }) => {
  await openLoan(page, makeLoan());
  await page.getByRole('img', { name: 'Balance over time' }).click({ position: { x: 10, y: 60 } });
  await expect(getText(page, 'Jan 2025: €100,000.00 owed')).toBeVisible();
});

test('the summary follows the date on resume', async ({ page }) => {
  await openLoan(page, makeLoan());
  await clickButton(page, 'Dev panel');
  await page.getByLabel("Phone's date").fill('2025-02-15');
  await expectStat(page, 'Outstanding today', '€99,775.79');
});

test('currency and number format apply to the figures', async ({ page }) => {
  await openApp(page, '/settings', { records: { loans: [makeLoan()] } });
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('GBP');
  await page.getByRole('combobox', { name: 'Number format' }).selectOption('1.234,56');
  await openTab(page, 'Loans');
  await expectStat(page, 'Payment', '474,21 £');
});

test('the form is refused at the limit of 50 loans', async ({ page }) => {
  await openApp(page, '/new', { records: { loans: manyLoans(50, TODAY) } });
  await expect(getText(page, 'Quitanza holds up to 50 loans')).toBeVisible();
});

test('the dev panel loads the sample loans', async ({ page }) => {
  await openApp(page);
  await clickDevControl(page, 'Load sample loans');
  await expect(getRow(page, 'Car loan')).toBeVisible();
});
