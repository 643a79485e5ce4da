import { makeLoan } from '../dev/samples/loans';
import { TEST_LOCK, TEST_PASSCODE } from '../dev/samples/lock';
import {
  clickButton,
  clickDevControl,
  enterPasscode,
  fillFields,
  openApp,
  openTab,
  toggleSwitch,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectStat, getButton, getDialog, getField, getRow, getText } from './support/locators';

const LOAN_DATA = /Flat|474\.21|€/;

function openLockedApp(page, path = '/', phone = {}) {
  const records = { loans: [makeLoan({ remindersOn: true })], lock: TEST_LOCK };
  return openApp(page, path, { records, phone: { askedForNotifications: true, ...phone } });
}

async function expectLocked(page) {
  await expect(getText(page, 'Quitanza is locked')).toBeVisible();
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(LOAN_DATA);
  expect(await page.getByRole('main').innerText()).not.toMatch(LOAN_DATA);
}

async function enableLock(page) {
  await openApp(page, '/settings');
  await toggleSwitch(page, 'App lock');
  await enterPasscode(page, TEST_PASSCODE);
  await enterPasscode(page, TEST_PASSCODE);
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
}

test('check 10: the app locks after 60 s in the background, and 5 wrong passcodes start a 30 s wait', async ({
  page,
}) => {
  await enableLock(page);
  await clickDevControl(page, 'Background for 61 s');
  await expectLocked(page);

  for (let attempt = 0; attempt < 5; attempt++) await enterPasscode(page, '000000');
  await expect(getText(page, /Wait (30|2\d) s/)).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();

  await clickDevControl(page, 'Pass 30 s');
  await expect(getButton(page, '1')).toBeEnabled();
});

test('enabling the lock preselects neutral wording', async ({ page }) => {
  await enableLock(page);
  await expect(page.getByRole('switch', { name: 'Neutral wording' })).toBeChecked();
});

test('a deep link at launch is locked, and unlocking opens Home', async ({ page }) => {
  await openLockedApp(page, '/loan/flat/schedule');
  await expectLocked(page);
  await enterPasscode(page, TEST_PASSCODE);
  await expect(getButton(page, 'Add a loan')).toBeVisible();
});

test('a notification tap is followed only after unlocking', async ({ page }) => {
  await openLockedApp(page);
  await clickDevControl(page, '2026-09-12');
  await expectLocked(page);
  await enterPasscode(page, TEST_PASSCODE);
  await expectStat(page, 'Current payment', '€474.21');
});

test('matching biometrics unlock without the passcode', async ({ page }) => {
  await openLockedApp(page, '/', { biometricsEnrolled: true });
  await expect(getButton(page, 'Add a loan')).toBeVisible();
});

test('biometrics authorize a new passcode', async ({ page }) => {
  await openLockedApp(page, '/', { biometricsEnrolled: true, biometricsMatch: false });
  await clickButton(page, 'Forgot passcode');
  await clickDevControl(page, 'Biometrics match');
  await clickButton(page, 'Use face or fingerprint');
  await enterPasscode(page, '111111');
  await enterPasscode(page, '111111');
  await expect(getButton(page, 'Add a loan')).toBeVisible();
});

test('without biometrics, a forgotten passcode leads to erasing', async ({ page }) => {
  await openLockedApp(page);
  await clickButton(page, 'Forgot passcode');
  await clickButton(page, 'Erase all data');
  await clickButton(page, 'Erase everything');
  await expect(getButton(page, 'Add your first loan')).toBeVisible();
});

test.describe('after unlocking', () => {
  test.beforeEach(async ({ page }) => {
    await openLockedApp(page);
    await enterPasscode(page, TEST_PASSCODE);
    await expect(getButton(page, 'Add a loan')).toBeVisible();
  });

  test('a re-lock hides an open sheet', async ({ page }) => {
    await getRow(page, 'Flat').click();
    await clickButton(page, 'Schedule');
    await getRow(page, 'Next').click();
    await clickDevControl(page, 'Background for 61 s');
    await expectLocked(page);
  });

  test('a re-lock keeps a half-filled form', async ({ page }) => {
    await clickButton(page, 'Add a loan');
    await fillFields(page, { Name: 'Draft' });
    await clickDevControl(page, 'Background for 61 s');
    await enterPasscode(page, TEST_PASSCODE);
    await expect(getField(page, 'Name')).toHaveValue('Draft');
  });

  test('erasing from the lock screen discards the hidden screens', async ({ page }) => {
    await clickButton(page, 'Add a loan');
    await fillFields(page, { Name: 'Draft' });
    await clickDevControl(page, 'Background for 61 s');
    await clickButton(page, 'Forgot passcode');
    await clickButton(page, 'Erase all data');
    await clickButton(page, 'Erase everything');

    await expect(getButton(page, 'Add your first loan')).toBeVisible();
    await expect(page.locator('input[value="Draft"]')).toHaveCount(0);
  });

  test('the app switcher shows a cover', async ({ page }) => {
    await clickDevControl(page, 'Toggle app switcher');
    expect(await page.getByTestId('privacy-cover').boundingBox()).toMatchObject(
      page.viewportSize(),
    );
  });

  test('turning the lock off requires the passcode', async ({ page }) => {
    await openTab(page, 'Settings');
    await toggleSwitch(page, 'App lock');
    await enterPasscode(page, TEST_PASSCODE);
    await expect(page.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  for (const action of ['Change passcode', 'Back up now']) {
    test(`"${action}" requires authentication`, async ({ page }) => {
      await openTab(page, 'Settings');
      await getRow(page, action).click();
      await expect(getDialog(page)).toHaveAccessibleName("Confirm it's you");
    });
  }
});
