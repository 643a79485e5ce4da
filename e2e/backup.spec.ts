import { encryptBackup, serializeBackup, TEST_RECOVERY_CODE } from '../dev/samples/backup';
import { makeLoan } from '../dev/samples/loans';
import {
  captureDownload,
  clickButton,
  fillFields,
  openApp,
  pickFile,
  SAMPLE_RECORDS,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openLoan } from './support/loanActions';
import { expectStat, getDialog, getRow, getText } from './support/locators';

const BACKUP_FILE = encryptBackup(serializeBackup([makeLoan()]));

async function exportCsv(page) {
  await clickButton(page, 'Export');
  return captureDownload(page, () => getRow(page, 'CSV spreadsheet').click());
}

/** Returns the Loan detail text and the exported schedule of every sample loan. */
async function readAllFigures(page) {
  const figures = [];
  for (const { id } of SAMPLE_RECORDS.loans) {
    await page.goto(`/loan/${id}`);
    await expect(getText(page, 'APRC')).toBeVisible();
    // The savings are computed after the first paint, and show a dash until then.
    await expect(page.getByRole('group', { name: /: –$/ })).toHaveCount(0);
    figures.push(await page.getByRole('group').allTextContents());
    await clickButton(page, 'Schedule');
    figures.push(await exportCsv(page));
  }
  return figures;
}

async function createBackup(page) {
  await getRow(page, 'Back up now').click();
  const code = await page.getByTestId('recovery-code').innerText();
  const { text } = await captureDownload(page, () => clickButton(page, 'I have kept this code'));
  await clickButton(page, "Yes, it's saved");
  return { code, text };
}

async function openBackup(page, text: string, code: string) {
  await pickFile(page, 'Restore a backup', text);
  await fillFields(page, { 'Recovery code': code });
  await clickButton(page, 'Open backup');
}

test('every figure is the same after backup, erase and restore', async ({ page }) => {
  test.slow();
  await openApp(page, '/', { records: SAMPLE_RECORDS });
  const expected = await readAllFigures(page);

  await page.goto('/settings');
  const { code, text } = await createBackup(page);
  await clickButton(page, 'Erase all data');
  await clickButton(page, 'Erase everything');
  await expect(getText(page, 'Add your first loan')).toBeVisible();
  await page.goto('/');
  await openBackup(page, text, code.toLowerCase());
  await clickButton(page, 'Restore');
  await expect(getDialog(page)).toBeHidden();

  expect(await readAllFigures(page)).toEqual(expected);
});

test('a backup clears the prompt on Home', async ({ page }) => {
  await openApp(page, '/', { records: { loans: [makeLoan()] } });
  await createBackup(page);
  await expect(page.getByText('Back up now')).toHaveCount(0);
});

test('a backup can be restored over damaged data', async ({ page }) => {
  await openApp(page, '/', { records: SAMPLE_RECORDS, phone: { key: '00'.repeat(32) } });
  await openBackup(page, BACKUP_FILE, TEST_RECOVERY_CODE);
  await clickButton(page, 'Restore');
  await expectStat(page, 'Payment', '€474.21');
});

test('a mistyped code gets a message that names the cause', async ({ page }) => {
  await openApp(page);
  await openBackup(page, BACKUP_FILE, `Z${TEST_RECOVERY_CODE.slice(1)}`);
  await expect(getText(page, 'A character is mistyped')).toBeVisible();
});

test('a truncated file gets a message that names the cause', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'Restore a backup', BACKUP_FILE.slice(0, 200));
  await expect(getText(page, 'The file is cut off')).toBeVisible();
});

test('a formula name is text in the CSV export', async ({ page }) => {
  await openLoan(page, makeLoan({ name: '=1+1' }), '/schedule');
  expect(await exportCsv(page)).toEqual({
    name: 'Quitanza =1+1.csv',
    text: expect.stringContaining(`\r\n"'=1+1",1,2025-02-15,3,474.21`),
  });
});

test('a markup name is text in the PDF report', async ({ page }) => {
  await openLoan(page, makeLoan({ name: '<img src=x>' }), '/schedule');
  await clickButton(page, 'Export');
  await getRow(page, 'PDF report').click();
  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('<img src=x>');
});
