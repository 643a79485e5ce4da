import { makeLoan, variableTerms } from '../dev/samples/loans';
import { clickButton, clickDevControl, readPhoneState } from './support/actions';
import { expect, test } from './support/fixtures';
import { openLoan } from './support/loanActions';
import { getDialog, getRow, getText } from './support/locators';

const listPending = async (page) => (await readPhoneState(page)).pending ?? [];

test('check 9: with permission denied, the banner appears and reminders are only listed', async ({
  page,
}) => {
  await openLoan(page, makeLoan(), '', { deniesNotifications: true });
  await clickButton(page, 'Remind me');
  await expect(getText(page, 'Notifications are off')).toBeInViewport();

  await page.goto('/reminders');
  await expect(getRow(page, '15 Sep 2026')).toContainText('Not scheduled');
  expect(await listPending(page)).toEqual([]);
});

test('a later permission grant schedules the reminders', async ({ page }) => {
  await openLoan(page, makeLoan({ remindersOn: true }), '', { deniesNotifications: true });
  await clickButton(page, 'Open system settings');
  await expect.poll(() => listPending(page)).toHaveLength(13);
});

test('changing the lead days reschedules the reminders', async ({ page }) => {
  await openLoan(page, makeLoan());
  await clickButton(page, 'Remind me');
  await page.getByRole('combobox', { name: 'Payment reminder' }).selectOption('10 days before');
  await expect
    .poll(async () => (await listPending(page))[0]?.fireAt)
    .toBe(Date.parse('2026-09-05T09:00+02:00'));
});

test('tapping a review alert opens that review', async ({ page }) => {
  await openLoan(page, makeLoan({ terms: variableTerms() }));
  await clickButton(page, 'Remind me');
  await clickDevControl(page, 'Rate review on 15 Jan 2027');
  await expect(getDialog(page)).toHaveAccessibleName('Review of 15 Jan 2027');
});
