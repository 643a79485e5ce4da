import { makeLoan } from '../dev/samples/loans';
import { buildReferenceSchedule } from '../test/support/reference/referenceSchedule';
import { clickButton, fillFields, openApp, SAMPLE_RECORDS, selectRadio } from './support/actions';
import { expect, test } from './support/fixtures';
import { formatEuros, openLoan } from './support/loanActions';
import { expectStat, getDialog, getRow, getText } from './support/locators';

const LOAN = makeLoan();
const PREPAYMENT = { date: '2026-09-15', amount: 1_000_000, feeRate: 0 };
const PAID_COUNT = 19;
const BALANCE_TODAY = buildReferenceSchedule(LOAN).rows[PAID_COUNT - 1].balance;

const buildExpectedRows = (mode: string) =>
  buildReferenceSchedule({ ...LOAN, prepayments: [{ ...PREPAYMENT, mode }] }).rows;
const getModeCard = (page, name: string) => page.getByRole('radio', { name });

/** Saves a simulation labeled "Bonus" and returns the text of its comparison. */
async function saveSimulation(page) {
  await fillFields(page, { Amount: '10000' });
  await expectStat(page, 'New payment', '€474.21');
  const comparisonText = await page.getByRole('radiogroup').textContent();
  await clickButton(page, 'Save');
  await fillFields(page, { Label: 'Bonus' });
  await clickButton(page, 'Save');
  await expect(getRow(page, 'Bonus')).toBeVisible();
  return comparisonText;
}

test.describe('from Simulate', () => {
  test.beforeEach(async ({ page }) => {
    await openLoan(page, LOAN);
    await clickButton(page, 'Simulate');
  });

  test('check 6: term mode keeps the payment and saves months', async ({ page }) => {
    await fillFields(page, { Amount: '10000' });
    const card = getModeCard(page, 'Reduce term');
    await expectStat(card, 'New payment', '€474.21');
    await expectStat(card, 'Months saved', String(300 - buildExpectedRows('term').length));
  });

  test('check 6: payment mode lowers the payment and keeps the end date', async ({ page }) => {
    await fillFields(page, { Amount: '10000' });
    const card = getModeCard(page, 'Reduce payment');
    await expectStat(
      card,
      'New payment',
      formatEuros(buildExpectedRows('payment')[PAID_COUNT + 1].payment),
    );
    await expectStat(card, 'New end date', 'Jan 2050');
  });

  test('check 7: a saved simulation reopens with the same figures after a restart', async ({
    page,
  }) => {
    const expected = await saveSimulation(page);
    await page.reload();
    await getRow(page, 'Bonus').click();
    await expect(page.getByRole('radiogroup')).toHaveText(expected);
  });

  test('check 7: a deleted simulation is gone', async ({ page }) => {
    await saveSimulation(page);
    await clickButton(page, 'Delete: Bonus');
    await clickButton(page, 'Delete');
    await expect(page.getByText('Bonus')).toHaveCount(0);
  });

  test('a saved simulation keeps its figures until it is recalculated', async ({ page }) => {
    const savedText = await saveSimulation(page);
    await clickButton(page, 'Back');
    await clickButton(page, 'Edit loan');
    await fillFields(page, { 'Annual rate': '4' });
    await clickButton(page, 'Save');
    await clickButton(page, 'Simulate');

    await getRow(page, 'Bonus').click();
    await expect(page.getByRole('radiogroup')).toHaveText(savedText);
    await clickButton(page, 'Recalculate');
    await expectStat(page, 'New payment', '€527.84');
  });

  for (const [label, value, expected] of [
    ['Amount', '0', /Enter between €0\.01 and €95,4\d\d\.\d\d/],
    ['Amount', '100000', /Enter between €0\.01 and €95,4\d\d\.\d\d/],
    ['Date', '01/01/2060', 'Enter a date from 15 Jan 2025 to 14 Jan 2050'],
  ]) {
    test(`${label} ${value} shows the allowed range`, async ({ page }) => {
      await fillFields(page, { [label]: value });
      await expect(getText(page, expected)).toBeVisible();
    });
  }

  test("the lender's fee is remembered", async ({ page }) => {
    await clickButton(page, 'Repeat, fee');
    await fillFields(page, { "Lender's fee": '0,5' });
    await clickButton(page, 'Back');
    await clickButton(page, 'Simulate');
    await fillFields(page, { Amount: '10000' });
    await expect(getText(page, 'The net saving takes off €50.00')).toBeVisible();
  });

  test('working backwards finds the amount for an end date', async ({ page }) => {
    await getRow(page, 'Work backwards').click();
    await fillFields(page, { 'Finish by': '31/12/2040' });
    await clickButton(page, 'Simulate this amount');
    await expectStat(getModeCard(page, 'Reduce term'), 'New end date', 'Dec 2040');
  });

  test('recording a payoff closes the loan', async ({ page }) => {
    await getRow(page, 'Pay off').click();
    await clickButton(page, 'Record as paid off');
    await expectStat(page, 'Ended', '20 Aug 2026');
  });

  test('a past series is recorded as single prepayments', async ({ page }) => {
    await fillFields(page, { Amount: '100', Date: '15/06/2026' });
    await clickButton(page, 'Repeat, fee');
    await selectRadio(page, 'Monthly');
    await clickButton(page, 'Record as paid');
    await expect(getDialog(page)).toContainText('Record 3 prepayments?');
    await clickButton(page, 'Record as paid');
    await clickButton(page, 'History');
    await expect(page.getByRole('button', { name: '€100.00' })).toHaveCount(3);
  });

  test('the balance follows a prepayment that is recorded, edited and deleted', async ({
    page,
  }) => {
    await fillFields(page, { Amount: '10000' });
    await clickButton(page, 'Record as paid');
    await expect(getDialog(page)).toBeVisible();
    await clickButton(page, 'Save');
    await expectStat(page, 'Outstanding today', formatEuros(BALANCE_TODAY - 1_000_000));

    await clickButton(page, 'History');
    await getRow(page, '€10,000.00').click();
    await fillFields(page, { Amount: '4000' });
    await clickButton(page, 'Save');
    await clickButton(page, 'Back');
    await expectStat(page, 'Outstanding today', formatEuros(BALANCE_TODAY - 400_000));

    await clickButton(page, 'Schedule');
    await getRow(page, '20 Aug 2026, Prepayment').click();
    await getRow(page, '€4,000.00').click();
    await clickButton(page, 'Delete this entry');
    await clickButton(page, 'Delete');
    await expect(getText(page, 'Nothing recorded yet')).toBeVisible();
    await page.goto('/loan/flat');
    await expectStat(page, 'Outstanding today', formatEuros(BALANCE_TODAY));
  });
});

test('"Which loan first?" ranks the open loans', async ({ page }) => {
  await openApp(page, '/which-first', { records: SAMPLE_RECORDS });
  await fillFields(page, { 'Amount to prepay': '5000' });
  await expect(page.getByRole('button', { name: 'Rate' })).toHaveText([
    /^Casa no Porto/,
    /^Flat/,
    /^Studio/,
    /^Car/,
  ]);
});

test('Loan detail shows the months saved by a recorded prepayment', async ({ page }) => {
  const prepayment = { ...PREPAYMENT, id: 'first', date: '2026-01-15', mode: 'term' };
  const loan = { ...LOAN, prepayments: [prepayment] };
  const expected = 300 - buildReferenceSchedule(loan).rows.length;
  await openLoan(page, loan);
  await expectStat(page, 'Months saved so far', String(expected));
});
