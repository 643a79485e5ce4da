import { describeReminder } from '@/features/reminders/describeReminder';
import { instantOf } from '@/shared/domain/dates';
import { fitToCapacity, planReminders } from '@/shared/domain/reminders';
import { makeLoan, variableTerms } from '../../dev/samples/loans';
import { createWording } from '../support/wording';

const NOW = instantOf('2025-03-01').getTime();
const fixedLoan = makeLoan({ remindersOn: true });
const variableLoan = makeLoan({ remindersOn: true, terms: variableTerms() });

describe('planReminders', () => {
  test('covers 12 months at the lead days of the loan', () => {
    const days = planReminders([{ ...fixedLoan, reminderLeadDays: 5 }], 30, NOW).map(
      ({ day }) => day,
    );
    expect([days.length, days[0], days.at(-1)]).toEqual([12, '2025-03-10', '2026-02-10']);
  });

  test.each([
    [8, '2025-03-12'],
    [9, '2025-04-12'],
  ])('at hour %i of a reminder day, starts on %s', (hour, expected) => {
    expect(planReminders([fixedLoan], 30, instantOf('2025-03-12', hour).getTime())[0].day).toBe(
      expected,
    );
  });

  test('plans nothing when reminders are off', () => {
    expect(planReminders([makeLoan()], 30, NOW)).toEqual([]);
  });

  test('plans nothing for a paid-off loan', () => {
    expect(planReminders([{ ...fixedLoan, termMonths: 1 }], 30, NOW)).toEqual([]);
  });
});

test('fitToCapacity keeps the next review alert, the soonest payments and a reopen reminder', () => {
  const reminders = fitToCapacity(planReminders([variableLoan], 30, NOW), 4);
  expect(reminders.map(({ type, day }) => `${type} ${day}`)).toEqual([
    'due 2025-03-12',
    'due 2025-04-12',
    'review 2025-12-16',
    'reopen 2025-05-12',
  ]);
});

describe('describeReminder', () => {
  function describeFirst(
    loan,
    type: string,
    { averages = {}, neutral = false, now = NOW, language = 'en' } = {},
  ) {
    const reminder = planReminders([loan], 30, now).find((candidate) => candidate.type === type);
    return describeReminder(
      reminder,
      { euribor: { EURIBOR_12M: averages }, neutral },
      createWording({ language }),
    );
  }

  test('gives the name, payment and due date', () => {
    expect(describeFirst(fixedLoan, 'due')).toEqual({
      title: 'Flat',
      body: '€474.21 is due on 15 Mar 2025.',
    });
  });

  test('follows the language', () => {
    expect(describeFirst(fixedLoan, 'due', { language: 'pt' }).body).toBe(
      'Prestação de €474.21 a 15 mar 2025.',
    );
  });

  test('omits names and figures with neutral wording', () => {
    expect(JSON.stringify(describeFirst(fixedLoan, 'due', { neutral: true }))).not.toMatch(
      /Flat|\d/,
    );
  });

  test('gives only the review date when no index is known', () => {
    expect(describeFirst(variableLoan, 'review').body).toBe('Rate review on 15 Jan 2026.');
  });

  test('gives the expected payment, its change and the index month', () => {
    expect(
      describeFirst(variableLoan, 'review', { averages: { '2025-12': 25_000 } }).body,
    ).toContain('rise by €25.49 to €499.70, on the Euribor of December 2025');
  });

  test('asks for a fetch when the only index is that of the previous review', () => {
    const loan = {
      ...variableLoan,
      reviews: [{ kind: 'manual', date: '2026-01-15', index: 25_000 }],
    };
    expect(
      describeFirst(loan, 'review', { now: instantOf('2026-06-01').getTime() }).body,
    ).toContain('Euribor of December 2025. Fetch a newer one');
  });

  test.each(['Ático 🏠', '=1+1', '<b>', '{{x}}', '$t(common.save)'])(
    'keeps the name %s verbatim',
    (name) => {
      expect(describeFirst({ ...fixedLoan, name }, 'due').title).toBe(name);
    },
  );
});
