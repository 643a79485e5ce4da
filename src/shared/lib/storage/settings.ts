import { z } from 'zod';
import { LIMITS } from '@/shared/domain/limits';
import { integerIn } from '@/shared/domain/values';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const NUMBER_FORMATS = [
  'commaPoint',
  'pointComma',
  'spaceComma',
  'apostrophePoint',
] as const;
// prettier-ignore
export const CURRENCIES = [
  'EUR', 'GBP', 'USD', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN', 'RON', 'BRL', 'MXN',
] as const;

export const settingsSchema = z.object({
  currency: z.enum(CURRENCIES),
  numberFormat: z.enum(['device', ...NUMBER_FORMATS]),
  language: z.enum(['device', ...LANGUAGES]),
  defaultReminderLeadDays: integerIn(LIMITS.reminderLeadDays),
  reviewLeadDays: integerIn(LIMITS.reviewLeadDays),
  neutralWording: z.boolean(),
  remindersOffered: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];
export type NumberFormat = (typeof NUMBER_FORMATS)[number];
export type Currency = Settings['currency'];

export const DEFAULT_SETTINGS: Settings = {
  currency: 'EUR',
  numberFormat: 'device',
  language: 'device',
  defaultReminderLeadDays: 3,
  reviewLeadDays: 30,
  neutralWording: false,
  remindersOffered: false,
};
