import { makeLoan } from '../../dev/samples/loans';
import { createRandomLoan, listSeeds } from '../support/randomLoans';
import { buildReferenceSchedule, serializeSchedule } from '../support/reference/referenceSchedule';

// Sao Paulo has DST transitions at midnight. Apia skipped 30 December 2011.
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Sao_Paulo',
  'Europe/Madrid',
  'Pacific/Apia',
  'Pacific/Kiritimati',
];

/** Reloads the module, because the date tables are cached per module instance. */
function loadInTimeZone(timeZone: string, modulePath: string) {
  setTimeZone(timeZone);
  jest.resetModules();
  return jest.requireActual(modulePath);
}

const loans = listSeeds(60).map((seed) => createRandomLoan(1000 + seed));
const expectedSchedules = loans.map(buildReferenceSchedule).map(serializeSchedule);

test.each(TIME_ZONES)('schedules match the reference in %s', (timeZone) => {
  const { buildSchedule } = loadInTimeZone(timeZone, '@/shared/domain/engine/buildSchedule');
  expect(loans.map(buildSchedule).map(serializeSchedule)).toEqual(expectedSchedules);
});

test.each([
  ['Europe/Madrid', ['2026-02-12T08:00', '2026-03-12T08:00', '2026-04-12T07:00']],
  ['America/New_York', ['2026-02-12T14:00', '2026-03-12T13:00', '2026-04-12T13:00']],
])('reminders stay at 09:00 across the DST change in %s', (timeZone, expectedUtcTimes) => {
  const { planReminders } = loadInTimeZone(timeZone, '@/shared/domain/reminders');
  const reminders = planReminders([makeLoan({ remindersOn: true })], 30, Date.parse('2026-02-01'));
  const utcTimes = reminders.slice(0, 3).map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
  expect(utcTimes).toEqual(expectedUtcTimes);
});
