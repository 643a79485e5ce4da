import { countDays } from './calendar';

const RATE_SCALE = 1_000_000n;

const getMagnitude = (value: bigint) => (value < 0n ? -value : value);

/** Rounds half away from zero. */
function roundQuotient(dividend: bigint, divisor: bigint): number {
  const [top, bottom] = [dividend, divisor].map(getMagnitude);
  const magnitude = top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n);
  return Number(dividend * divisor < 0n ? -magnitude : magnitude);
}

function getMonthlyRate(rate: number, dayCount: string): [numerator: bigint, denominator: bigint] {
  return dayCount === 'ACT/360'
    ? [BigInt(rate) * 365n, RATE_SCALE * 12n * 360n]
    : [BigInt(rate), RATE_SCALE * 12n];
}

export const calculateFee = (amount: number, rate: number) =>
  roundQuotient(BigInt(amount) * BigInt(rate), RATE_SCALE);

export const calculateMonthlyInterest = (balance: number, rate: number) =>
  roundQuotient(BigInt(balance) * BigInt(rate), RATE_SCALE * 12n);

export function calculateDailyInterest({ balance, rate, dayCount }, from: string, to: string) {
  const days = BigInt(countDays(dayCount, from, to));
  const daysInYear = dayCount === 'ACT/365' ? 365n : 360n;
  return roundQuotient(BigInt(balance) * BigInt(rate) * days, RATE_SCALE * daysInYear);
}

export function calculatePayment({ balance, rate, dayCount, remaining }): number {
  if (rate === 0) return Math.max(1, roundQuotient(BigInt(balance), BigInt(remaining)));
  const [numerator, denominator] = getMonthlyRate(rate, dayCount);
  const growth = (denominator + numerator) ** BigInt(remaining);
  const base = denominator ** BigInt(remaining);
  return Math.max(
    1,
    roundQuotient(BigInt(balance) * numerator * growth, denominator * (growth - base)),
  );
}

/** Amortizes the unrounded balance, as a fraction, and counts the payments up to `remaining`. */
export function countPayments({ balance, rate, dayCount, payment, remaining }): number {
  const [numerator, denominator] = getMonthlyRate(rate, dayCount);
  let scaledBalance = BigInt(balance);
  let scale = 1n;
  let paymentCount = 0;
  while (scaledBalance > 0n && paymentCount < remaining) {
    scale *= denominator;
    scaledBalance = scaledBalance * (denominator + numerator) - BigInt(payment) * scale;
    paymentCount++;
  }
  return paymentCount;
}
