import type { NotificationRequest, NotificationTarget } from '@/shared/lib/services/notifier';
import type { Presence } from '@/shared/lib/services/services';
import { createStore } from 'zustand/vanilla';

/** The localStorage key under which the dev entry persists the phone state. */
export const PHONE_STORAGE_KEY = 'quitanza-dev/phone';

/** The encryption key, as hex, of seeded data and frozen fixtures. */
export const FIXED_KEY = '0123456789abcdef'.repeat(4);

const NEW_PHONE = {
  key: null as string | null,
  presence: 'active' as Presence,
  /** Milliseconds added to the wall clock, and to the monotonic one. */
  clockOffset: 0,
  monotonicOffset: 0,
  offline: false,
  realEcb: false,
  askedForNotifications: false,
  deniesNotifications: false,
  pending: [] as (Omit<NotificationRequest, 'fireAt'> & { platformId: string; fireAt: number })[],
  tapped: null as NotificationTarget | null,
  biometricsEnrolled: false,
  biometricsMatch: true,
  screenIsPrivate: false,
};

/** The state of a pretend phone, which the stand-ins read and the dev panel and tests change. */
export const createPhone = (state: Partial<typeof NEW_PHONE> = {}) =>
  createStore(() => ({ ...NEW_PHONE, ...state }));

export type PhoneState = typeof NEW_PHONE;
export type Phone = ReturnType<typeof createPhone>;

export function passTime(phone: Phone, seconds: number): void {
  phone.setState(({ clockOffset, monotonicOffset }) => ({
    clockOffset: clockOffset + seconds * 1000,
    monotonicOffset: monotonicOffset + seconds * 1000,
  }));
}

export function spendInBackground(phone: Phone, seconds: number): void {
  phone.setState({ presence: 'background' });
  passTime(phone, seconds);
  phone.setState({ presence: 'active' });
}
