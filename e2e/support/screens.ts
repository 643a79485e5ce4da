import type { Page } from '@playwright/test';
import type en from '@/shared/lib/i18n/en.json';
import { encryptBackup, serializeBackup, TEST_RECOVERY_CODE } from '../../dev/samples/backup';
import { extremeLoan, mixedTerms } from '../../dev/samples/loans';
import { TEST_LOCK, TEST_PASSCODE } from '../../dev/samples/lock';
import type { BrowserSeed } from '../../dev/seedBrowser';
import {
  clickButton,
  enterPasscode,
  fillFields,
  openTab,
  pickFile,
  SAMPLE_RECORDS,
  selectRadio,
  TODAY,
  toggleSwitch,
} from './actions';
import { getDialog, getRow, getText } from './locators';

type Step = (page: Page, strings: typeof en) => Promise<unknown>;

export interface Screen {
  name: string;
  path: string;
  /** Defaults to the sample loans. */
  seed?: Partial<BrowserSeed>;
  steps?: Step[];
}

const [flat] = SAMPLE_RECORDS.loans;
const { euribor } = SAMPLE_RECORDS;
const OVERDUE_SEED = { records: { loans: [{ ...flat, reviews: [] }], euribor } };
const LARGEST_SEED = { records: { loans: [extremeLoan(TODAY)], euribor } };
const LOCKED_SEED = { records: { ...SAMPLE_RECORDS, lock: TEST_LOCK } };
const REMINDER_RECORDS = { loans: [{ ...flat, remindersOn: true }], euribor };
const LOAN_WITH_EVENTS = {
  ...flat,
  prepayments: [
    { id: 'prepayment', date: '2026-08-10', amount: 500_000, mode: 'term', feeRate: 0 },
  ],
  statements: [{ id: 'statement', date: '2026-08-15', balance: 8_500_000 }],
  changes: [{ id: 'change', date: '2026-09-05', terms: mixedTerms() }],
  pauses: [
    { id: 'pause', date: '2026-10-05', kind: 'interestOnly', months: 2, extendsTerm: false },
  ],
};
const BACKUP_FILE = encryptBackup(serializeBackup(SAMPLE_RECORDS.loans));

const enterAmount: Step = (page, strings) => fillFields(page, { [strings.common.amount]: '10000' });
const openAddSheet: Step = (page, strings) => clickButton(page, strings.history.add);
const clickSave: Step = (page, strings) => clickButton(page, strings.common.save);
const pickBackup: Step = (page, strings) => pickFile(page, strings.restore.action, BACKUP_FILE);

function checkPayment(payment: string): Step {
  return async (page, strings) => {
    await fillFields(page, { [strings.check.payment]: payment });
    await clickButton(page, strings.check.run);
    await getText(page, strings.check.takeFigures).waitFor();
  };
}

function openEventSheet(kind: 'prepayment' | 'statement' | 'pause' | 'change'): Step[] {
  return [openAddSheet, (page, strings) => getRow(getDialog(page), strings[kind].detail).click()];
}

/** Every screen and sheet, with the steps that reach it from `path`. */
export const SCREENS: Screen[] = [
  { name: 'home-empty', path: '/', seed: {} },
  { name: 'home', path: '/' },
  { name: 'home-largest', path: '/', seed: LARGEST_SEED },
  { name: 'home-key-lost', path: '/', seed: { records: SAMPLE_RECORDS, phone: { key: null } } },
  { name: 'loan', path: '/loan/flat' },
  { name: 'loan-paid-off', path: '/loan/kitchen' },
  { name: 'loan-largest', path: '/loan/largest', seed: LARGEST_SEED },
  {
    name: 'loan-delete',
    path: '/loan/flat',
    steps: [(page, strings) => clickButton(page, strings.loan.delete)],
  },
  { name: 'form-fixed', path: '/loan/car/edit' },
  { name: 'form-variable', path: '/loan/flat/edit' },
  { name: 'form-errors', path: '/new', steps: [clickSave] },
  {
    name: 'form-details',
    path: '/loan/studio/edit',
    steps: [
      (page, strings) => clickButton(page, strings.form.details),
      (page, strings) => getText(page, strings.form.byDaysHint).scrollIntoViewIfNeeded(),
    ],
  },
  {
    name: 'form-statement',
    path: '/new',
    steps: [
      (page, strings) => clickButton(page, strings.form.useStatement),
      (page, strings) => getText(page, strings.form.fromStatementNote).scrollIntoViewIfNeeded(),
    ],
  },
  {
    name: 'form-effects',
    path: '/loan/flat/edit',
    steps: [(page, strings) => fillFields(page, { [strings.form.spread]: '1' }), clickSave],
  },
  { name: 'schedule', path: '/loan/flat/schedule' },
  {
    name: 'schedule-events',
    path: '/loan/flat/schedule',
    seed: { records: { loans: [LOAN_WITH_EVENTS] } },
  },
  { name: 'schedule-largest', path: '/loan/largest/schedule', seed: LARGEST_SEED },
  {
    name: 'schedule-years',
    path: '/loan/flat/schedule',
    steps: [(page, strings) => selectRadio(page, strings.schedule.years)],
  },
  {
    name: 'schedule-workings',
    path: '/loan/flat/schedule',
    steps: [(page) => getRow(page, '#168,').click()],
  },
  {
    name: 'schedule-export',
    path: '/loan/kitchen/schedule',
    steps: [(page, strings) => clickButton(page, strings.export.title)],
  },
  { name: 'reviews', path: '/loan/flat/reviews' },
  { name: 'reviews-overdue', path: '/loan/flat/reviews', seed: OVERDUE_SEED },
  {
    name: 'reviews-sheet',
    path: '/loan/flat/reviews?date=2026-09-05',
    steps: [(page, strings) => clickButton(page, strings.reviews.fetch)],
  },
  { name: 'reviews-fill', path: '/loan/flat/fill', seed: OVERDUE_SEED },
  { name: 'simulate', path: '/loan/flat/simulate', steps: [enterAmount] },
  {
    name: 'simulate-largest',
    path: '/loan/largest/simulate',
    seed: LARGEST_SEED,
    steps: [
      enterAmount,
      (page, strings) => clickButton(page, strings.simulate.more),
      (page, strings) => selectRadio(page, strings.simulate.repeat.monthly),
    ],
  },
  { name: 'simulate-save', path: '/loan/flat/simulate', steps: [enterAmount, clickSave] },
  {
    name: 'simulate-saved',
    path: '/loan/flat/simulate',
    steps: [
      enterAmount,
      clickSave,
      (page) => getDialog(page).waitFor(),
      clickSave,
      (page, strings) => getRow(page, strings.common.delete).scrollIntoViewIfNeeded(),
      (page) => page.getByRole('status').waitFor({ state: 'hidden' }),
    ],
  },
  {
    name: 'simulate-goal',
    path: '/loan/flat/simulate',
    steps: [
      (page, strings) => getRow(page, strings.goal.detail).click(),
      (page, strings) => fillFields(page, { [strings.goal.finishBy]: '01/01/2035' }),
    ],
  },
  {
    name: 'simulate-payoff',
    path: '/loan/flat/simulate',
    steps: [(page, strings) => getRow(page, strings.payoff.detail).click()],
  },
  {
    name: 'which-first',
    path: '/which-first',
    steps: [(page, strings) => fillFields(page, { [strings.whichFirst.amount]: '5000' })],
  },
  { name: 'outlook', path: '/loan/flat/outlook' },
  {
    name: 'outlook-chart',
    path: '/loan/porto/outlook',
    steps: [(page, strings) => page.getByRole('img', { name: strings.chart.rateTitle }).click()],
  },
  { name: 'check', path: '/loan/flat/check' },
  { name: 'check-explained', path: '/loan/car/check', steps: [checkPayment('312')] },
  { name: 'check-unexplained', path: '/loan/car/check', steps: [checkPayment('400')] },
  { name: 'history', path: '/loan/flat/history' },
  { name: 'history-empty', path: '/loan/car/history' },
  { name: 'history-add', path: '/loan/flat/history', steps: [openAddSheet] },
  { name: 'history-prepayment', path: '/loan/flat/history', steps: openEventSheet('prepayment') },
  { name: 'history-statement', path: '/loan/flat/history', steps: openEventSheet('statement') },
  { name: 'history-pause', path: '/loan/flat/history', steps: openEventSheet('pause') },
  { name: 'history-change', path: '/loan/flat/history', steps: openEventSheet('change') },
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-passcode',
    path: '/settings',
    steps: [(page, strings) => toggleSwitch(page, strings.lock.toggle)],
  },
  {
    name: 'settings-erase',
    path: '/settings',
    steps: [(page, strings) => clickButton(page, strings.erase.action)],
  },
  { name: 'about', path: '/about' },
  {
    name: 'reminders',
    path: '/reminders',
    seed: { records: REMINDER_RECORDS, phone: { askedForNotifications: true } },
  },
  {
    name: 'reminders-denied',
    path: '/reminders',
    seed: { records: REMINDER_RECORDS, phone: { deniesNotifications: true } },
  },
  {
    name: 'backup-code',
    path: '/settings',
    steps: [(page, strings) => getRow(page, strings.backup.action).click()],
  },
  { name: 'restore-code', path: '/settings', steps: [pickBackup] },
  {
    name: 'restore-preview',
    path: '/settings',
    seed: OVERDUE_SEED,
    steps: [
      pickBackup,
      (page, strings) => fillFields(page, { [strings.backup.codeTitle]: TEST_RECOVERY_CODE }),
      (page, strings) => clickButton(page, strings.restore.open),
    ],
  },
  { name: 'lock', path: '/', seed: LOCKED_SEED },
  {
    name: 'lock-confirm',
    path: '/',
    seed: LOCKED_SEED,
    steps: [
      (page) => enterPasscode(page, TEST_PASSCODE),
      (page, strings) => openTab(page, strings.settings.title),
      (page, strings) => getRow(page, strings.lock.change).click(),
    ],
  },
  {
    name: 'lock-forgot',
    path: '/',
    seed: LOCKED_SEED,
    steps: [(page, strings) => clickButton(page, strings.lock.forgot)],
  },
  {
    name: 'data-damaged',
    path: '/',
    seed: { records: SAMPLE_RECORDS, phone: { key: '00'.repeat(32) } },
  },
  { name: 'not-found', path: '/unknown' },
];
