import { fillOverdueReviews } from '@/shared/domain/euribor/fill';
import { makeLoan, variableTerms } from '../dev/samples/loans';
import { buildReferenceSchedule } from '../test/support/reference/referenceSchedule';
import { clickButton, fillFields, openApp, SAMPLE_RECORDS, TODAY } from './support/actions';
import { expect, test } from './support/fixtures';
import { formatEuros, openLoan } from './support/loanActions';
import { expectStat, getDialog, getRow, getText } from './support/locators';

const { euribor } = SAMPLE_RECORDS;

function createMortgage(indexLagMonths: 1 | 2) {
  const terms = variableTerms({ firstReviewDate: '2013-09-15', indexLagMonths });
  return fillOverdueReviews(makeLoan({ startDate: '2012-09-15', terms }), euribor, TODAY);
}

async function checkReceipt(page, { payment, interest, balance }) {
  await clickButton(page, 'Check against my bank');
  await fillFields(page, {
    'Payment on the receipt': formatEuros(payment),
    Interest: formatEuros(interest),
    'Balance after': formatEuros(balance),
  });
  await clickButton(page, 'Check');
}

test('a 2012 loan with the wrong index month is checked, explained and corrected', async ({
  page,
}) => {
  const receipt = buildReferenceSchedule(createMortgage(2)).rows.findLast(
    ({ dueDate }) => dueDate <= TODAY,
  );
  await openApp(page, '/loan/flat', { records: { loans: [createMortgage(1)], euribor } });

  await checkReceipt(page, receipt);
  await expect(
    getText(page, 'Your bank uses the Euribor of two months before the review'),
  ).toBeVisible();
  await clickButton(page, 'Correct my loan');
  await clickButton(page, 'Apply');
  await expect(getText(page, 'Matches to the cent')).toBeVisible();

  await clickButton(page, 'Back');
  await expectStat(page, 'Outstanding today', formatEuros(receipt.balance));
});

test('an unexplained receipt can be saved as a statement', async ({ page }) => {
  await openLoan(page, makeLoan());
  await checkReceipt(page, { payment: 50_000, interest: 30_000, balance: 8_980_000 });
  await expect(getText(page, 'implies a rate of about 4.00%')).toBeVisible();

  await clickButton(page, "Use the bank's figures");
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await expectStat(page, 'Outstanding today', '€89,800.00');
});

for (const { title, fields, scheduleRow, historyRow } of [
  {
    title: 'Bank statement',
    fields: { Balance: '90000' },
    scheduleRow: '20 Aug 2026, Statement, Adjustment −€5,6',
    historyRow: 'Balance €90,000.00',
  },
  {
    title: 'Payment pause',
    fields: { From: '15/09/2026', Length: '3' },
    scheduleRow: '#21, 15 Oct 2026, Interest only',
    historyRow: '3 months',
  },
  {
    title: 'Change of terms',
    fields: { 'Annual rate': '2' },
    scheduleRow: 'New terms, Fixed at 2.00%',
    historyRow: 'Fixed at 2.00%',
  },
]) {
  test.describe(title, () => {
    test.beforeEach(async ({ page }) => {
      await openLoan(page, makeLoan(), '/history');
      await clickButton(page, 'Add to history');
      await getRow(page, title).click();
      await fillFields(page, fields);
      await clickButton(page, 'Save');
      await expect(getDialog(page)).toBeHidden();
    });

    test('appears in the schedule', async ({ page }) => {
      await page.goto('/loan/flat/schedule');
      await expect(getRow(page, scheduleRow)).toBeVisible();
    });

    test('can be edited', async ({ page }) => {
      await getRow(page, historyRow).click();
      await page.getByPlaceholder('DD/MM/YYYY').fill('01/03/2026');
      await clickButton(page, 'Save');
      await expect(page.getByRole('button', { name: historyRow })).toContainText('1 Mar 2026');
    });

    test('can be deleted', async ({ page }) => {
      await getRow(page, historyRow).click();
      await clickButton(page, 'Delete this entry');
      await clickButton(page, 'Delete');
      await expect(getText(page, 'Nothing recorded yet')).toBeVisible();
    });
  });
}
