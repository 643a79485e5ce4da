import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { sampleEuribor } from '../../dev/samples/euribor';
import { sampleLoans } from '../../dev/samples/loans';
import { type BrowserSeed, seedBrowser } from '../../dev/seedBrowser';
import { PHONE_STORAGE_KEY, type PhoneState } from '../../dev/stand-ins/phone';
import { getButton, getField, getInstallment } from './locators';

export const TODAY = '2026-08-20';
export const SAMPLE_RECORDS = { loans: sampleLoans(TODAY), euribor: sampleEuribor(TODAY) };

export async function openApp(page: Page, path = '/', seed: Partial<BrowserSeed> = {}) {
  await seedBrowser(page, { today: TODAY, ...seed });
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = getField(page, label);
    // An amount field rewrites its text on focus, which would clear the selection made by fill().
    await field.focus();
    await field.fill(value);
  }
}

export const clickButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const selectRadio = (page: Page, name: string) => page.getByRole('radio', { name }).click();

export const toggleSwitch = (page: Page, name: string) =>
  page.getByRole('switch', { name }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function enterPasscode(page: Page, passcode: string) {
  await expect(page.getByRole('img', { name: /^0 \w+ 6/ })).toBeVisible();
  for (const digit of passcode) await clickButton(page, digit);
}

export async function clickDevControl(page: Page, text: string | RegExp) {
  await clickButton(page, 'Dev panel');
  await page.getByRole('complementary').getByText(text).first().click();
  await clickButton(page, 'Dev panel');
}

export async function readPhoneState(page: Page): Promise<PhoneState> {
  return JSON.parse(await page.evaluate((key) => localStorage.getItem(key), PHONE_STORAGE_KEY));
}

export async function scrollToFirstInstallment(page: Page) {
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -30_000);
    await expect(getInstallment(page, 1)).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

export async function captureDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function pickFile(page: Page, buttonName: string, content: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'backup.quitanza',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
