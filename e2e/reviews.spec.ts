import { makeLoan, variableTerms } from '../dev/samples/loans';
import {
  clickButton,
  clickDevControl,
  fillFields,
  openApp,
  SAMPLE_RECORDS,
  selectRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addLoan, openLoan } from './support/loanActions';
import {
  expectStat,
  getButton,
  getDialog,
  getField,
  getInstallment,
  getRow,
  getText,
} from './support/locators';

const LOAN = makeLoan({ terms: variableTerms() });
const REVIEWED_LOAN = { ...LOAN, reviews: [{ kind: 'manual', date: '2026-01-15', index: 25_000 }] };
const FIRST_REVIEW_PATH = '/reviews?date=2026-01-15';

const formatSampleIndex = (month: string) =>
  String(SAMPLE_RECORDS.euribor.EURIBOR_12M[month] / 10_000);

test('check 4: an index of 2.5% gives 3.5% and changes the payment from that date', async ({
  page,
}) => {
  await openApp(page, '/', { today: '2026-01-20' });
  await addLoan(page, 'Variable', { Spread: '1', 'First-period rate': '3' });
  await clickButton(page, 'Rate reviews');
  await getRow(page, '15 Jan 2026').click();
  await getField(page, /^Euribor 12M/).fill('2.5');
  await expectStat(page, 'New rate', '3.50%');
  await clickButton(page, 'Apply');

  await clickButton(page, 'Back');
  await clickButton(page, 'Schedule');
  await expect(getInstallment(page, 12)).toHaveAccessibleName(/Payment 474\.21, Rate 3\.00%/);
  await expect(getInstallment(page, 13)).toHaveAccessibleName(/Payment 499\.70, Rate 3\.50%/);
});

test('check 5: the first review of a mixed loan is the day after month 60', async ({ page }) => {
  await openApp(page);
  await addLoan(page, 'Mixed', { 'Fixed rate': '2', 'Fixed for': '60', Spread: '1' });
  await clickButton(page, 'Rate reviews');
  await expect(getRow(page, 'Pending')).toContainText('16 Jan 2030');
});

test('check 8: offline, the fetch fails and manual entry still saves', async ({ page }) => {
  await openLoan(page, LOAN, FIRST_REVIEW_PATH, { offline: true });
  await clickButton(page, 'Fetch latest Euribor');
  await expect(getText(page, "Couldn't get the rate; enter it manually")).toBeVisible();

  await getField(page, /^Euribor 12M/).fill('2,5');
  await clickButton(page, 'Apply');
  await expect(getRow(page, '15 Jan 2026')).toContainText('€499.70Applied');
});

test('a 2012 loan is up to date two taps after saving', async ({ page }) => {
  await openApp(page);
  await addLoan(page, 'Variable', {
    'Start date': '05/09/2012',
    Spread: '1.1',
    'First-period rate': '3.5',
  });
  await expect(getText(page, '13 past reviews are pending')).toBeVisible();

  await clickButton(page, 'Fill past reviews');
  const [expectedPayment] = /€[\d.]+/.exec(
    await page.getByRole('radio', { checked: true }).innerText(),
  );
  await clickButton(page, 'Apply 13 reviews');

  await expectStat(page, 'Current payment', expectedPayment);
  await expect(getButton(page, 'Fill past reviews')).toBeHidden();
});

test('a fetch offers the index month of a past review', async ({ page }) => {
  await openLoan(page, LOAN, FIRST_REVIEW_PATH);
  await clickButton(page, 'Fetch latest Euribor');
  await expect(getField(page, /December 2025/)).toHaveValue(formatSampleIndex('2025-12'));
});

test('a fetch says when it offers the latest month instead', async ({ page }) => {
  await openLoan(page, REVIEWED_LOAN, '/reviews?date=2027-01-15');
  await clickButton(page, 'Fetch latest Euribor');
  await expect(getField(page, /July 2026/)).toHaveValue(formatSampleIndex('2026-07'));
  await expect(getText(page, "December 2026 isn't out yet")).toBeVisible();
});

test('fetched values are available offline after a restart', async ({ page }) => {
  await openLoan(page, LOAN);
  await clickButton(page, 'Fill past reviews');
  await expect(getButton(page, 'Apply 1 review')).toBeVisible();
  await clickDevControl(page, 'Offline');

  await page.goto('/loan/flat');
  await clickButton(page, 'Fill past reviews');
  await expect(getButton(page, 'Apply 1 review')).toBeVisible();
});

test("a review takes the rate from the bank's letter", async ({ page }) => {
  await openLoan(page, LOAN, FIRST_REVIEW_PATH);
  await selectRadio(page, "Bank's letter");
  await fillFields(page, { 'Rate in the letter': '-0,1' });
  await clickButton(page, 'Apply');
  await expect(getRow(page, '15 Jan 2026')).toContainText("−0.10%, from the bank's letter");
});

test('a review can be corrected with a new spread', async ({ page }) => {
  await openLoan(page, REVIEWED_LOAN, FIRST_REVIEW_PATH);
  await clickButton(page, 'My spread changed');
  await fillFields(page, { 'New spread': '0.75' });
  await clickButton(page, 'Apply');
  await expect(getRow(page, '15 Jan 2026')).toContainText('2.50% + 0.75% = 3.25%');
});

test('a review can be skipped', async ({ page }) => {
  await openLoan(page, LOAN, FIRST_REVIEW_PATH);
  await clickButton(page, 'Skip this review');
  await expect(getRow(page, '15 Jan 2026')).toContainText('€474.21Skipped');
});

test('a review can be undone', async ({ page }) => {
  await openLoan(page, REVIEWED_LOAN, FIRST_REVIEW_PATH);
  await clickButton(page, 'Undo this review');
  await clickButton(page, 'Undo');
  await expect(getRow(page, '15 Jan 2026')).toContainText('Pending');
});

test('an edit that changes an applied review asks first', async ({ page }) => {
  await openLoan(page, REVIEWED_LOAN);
  await clickButton(page, 'Edit loan');
  await fillFields(page, { Spread: '0.5' });
  await clickButton(page, 'Save');
  await expect(getDialog(page)).toContainText('15 Jan 2026: 3.50% → 3.00%');

  await clickButton(page, 'Save changes');
  await expectStat(page, 'Current payment', '€474.21');
});

test('the rate outlook starts from the latest known index', async ({ page }) => {
  await openLoan(page, REVIEWED_LOAN, '/outlook');
  await expectStat(
    page.getByRole('group', { name: 'If Euribor stays' }),
    'Next payment',
    '€499.70',
  );
  await expect(page.getByRole('group', { name: 'If it rises 2 points' })).toContainText(
    'Rate 5.50%',
  );
});
