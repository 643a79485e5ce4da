import { ONE_PERCENT } from './money';

/** Inclusive bounds, shared by the forms and the stored format. */
export const LIMITS = {
  principal: { min: 100, max: 1_000_000_000 },
  amount: { min: 0, max: 1_000_000_000 },
  rate: { min: -ONE_PERCENT, max: 25 * ONE_PERCENT },
  feeRate: { min: 0, max: 25 * ONE_PERCENT },
  termMonths: { min: 1, max: 480 },
  pauseMonths: { min: 1, max: 120 },
  paymentDay: { min: 1, max: 28 },
  reminderLeadDays: { min: 0, max: 10 },
  reviewLeadDays: { min: 0, max: 90 },
  day: { min: '1950-01-01', max: '2150-12-31' },
  startWithinYears: 50,
  nameLength: 40,
  loans: 50,
} as const;

/** Counts an emoji or an accented letter as one, where `length` would count two. */
export const lengthOfName = (name: string): number => [...name.normalize()].length;
