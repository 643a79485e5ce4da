import { clickButton, fillFields, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { CONTRACT_FIELDS } from './support/loanActions';
import { expectStat, getButton, getField, getText } from './support/locators';

const FIXED_LOAN_FIELDS = { ...CONTRACT_FIELDS, 'Annual rate': '3' };

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Add your first loan');
});

for (const method of ['type', 'insertText'] as const) {
  test.describe(method === 'type' ? 'typed key by key' : 'pasted', () => {
    async function enterText(page, label: string, text: string) {
      await fillFields(page, { [label]: '' });
      await page.keyboard[method](text);
      await getField(page, label).blur();
    }

    test('amounts are parsed in any number format', async ({ page }) => {
      const inputsByExpected = {
        '100,000': ['100000', '100.000', '100,000', '100 000'],
        '1,500.50': ['1500.5', '1500,5'],
        '1,234.56': ['1.234,56', '1,234.56', '1\u00a0234,56 €', "1'234.56"],
      };
      for (const [expected, inputs] of Object.entries(inputsByExpected)) {
        for (const input of inputs) {
          await enterText(page, 'Principal', input);
          await expect(getField(page, 'Principal')).toHaveValue(expected);
        }
      }
    });

    test('dates are echoed in words', async ({ page }) => {
      for (const input of ['05012025', '5/1/2025', '05.01.2025', '05/01/2025']) {
        await enterText(page, 'Start date', input);
        await expect(getText(page, /^5 January 2025$/)).toBeVisible();
      }
    });

    test('invalid input gets a message that names the cause', async ({ page }) => {
      for (const [label, input, expected] of [
        ['Principal', '1.2.3', 'misplaced'],
        ['Principal', '1500.555', 'at most two decimals'],
        ['Principal', '1e5', 'Use only digits'],
        ['Principal', '-5', "can't be negative"],
        ['Term', '481', 'between 1 and 480 months'],
        ['Annual rate', '26', 'between −1.00% and 25.00%'],
        ['Start date', '31/02/2025', 'no such day'],
      ]) {
        await enterText(page, label, input);
        await expect(getText(page, expected)).toBeVisible();
      }
    });
  });
}

test('a pasted ISO date is parsed', async ({ page }) => {
  await fillFields(page, { 'Start date': '2025-01-05' });
  await expect(getText(page, /^5 January 2025$/)).toBeVisible();
});

test('a backspace in a grouped amount removes one digit', async ({ page }) => {
  await fillFields(page, { Principal: '100,000', Term: '300' });
  await getField(page, 'Principal').click();
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await getField(page, 'Principal').blur();
  await expect(getField(page, 'Principal')).toHaveValue('10,000');
});

test('the sign key negates a rate', async ({ page }) => {
  await fillFields(page, { 'Annual rate': '0,25' });
  await clickButton(page, 'Change sign');
  await expect(getField(page, 'Annual rate')).toHaveValue('-0,25');
});

test('a name with markup and placeholders is shown verbatim', async ({ page }) => {
  const name = 'Ático 🏠 =1+1 <b> {{x}} $t(common.save)';
  await fillFields(page, { ...FIXED_LOAN_FIELDS, Name: name });
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
});

test('a double tap on Save creates one loan', async ({ page }) => {
  await fillFields(page, FIXED_LOAN_FIELDS);
  await getButton(page, 'Save').dblclick();
  await expect(getField(page, 'Principal')).toBeHidden();
  await page.goto('/');
  await expectStat(page, "This month's payments", '€474.21');
});

test('closing a changed form can be canceled', async ({ page }) => {
  await fillFields(page, { Name: 'Draft' });
  await clickButton(page, 'Close');
  await clickButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Draft');
});

test('closing a changed form can discard it', async ({ page }) => {
  await fillFields(page, { Name: 'Draft' });
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await expect(getButton(page, 'Add your first loan')).toBeVisible();
});

test('a loan can start from a statement', async ({ page }) => {
  await clickButton(page, 'No old papers? Start from a statement');
  await fillFields(page, {
    Name: 'Flat',
    Balance: '91.151,86',
    'Installments left': '193',
    'Statement date': '05/08/2026',
    Payment: '603,88',
    'Annual rate': '3,179',
  });
  await clickButton(page, 'Save');
  await expectStat(page, 'Outstanding today', '€91,151.86');
  await expectStat(page, 'Current payment', '€603.88');
  await expectStat(page, 'Ends', '5 Sep 2042');
});

test('fees and charges count in the APRC', async ({ page }) => {
  await clickButton(page, 'Fees and contract details');
  await fillFields(page, {
    ...CONTRACT_FIELDS,
    Principal: '200000',
    Term: '240',
    'Annual rate': '6',
    'Opening fees': '4000',
    'Monthly charge': '16.67',
  });
  await clickButton(page, 'Save');
  await expectStat(page, 'APRC', '6.5886%');
});
