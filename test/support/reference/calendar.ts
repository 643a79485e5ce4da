const MS_PER_DAY = 86_400_000;

const parseDay = (day: string) => day.split('-').map(Number);
const formatDay = (timestamp: number) => new Date(timestamp).toISOString().slice(0, 10);

export const addDays = (day: string, dayCount: number) =>
  formatDay(Date.parse(day) + dayCount * MS_PER_DAY);

/** Clamps the day of month to the length of the target month. */
export function addMonths(day: string, monthCount: number): string {
  const [year, month, dayOfMonth] = parseDay(day);
  const monthEnd = Date.UTC(year, month + monthCount, 0);
  return formatDay(Math.min(Date.UTC(year, month - 1 + monthCount, dayOfMonth), monthEnd));
}

export function countDays(dayCount: string, from: string, to: string): number {
  if (dayCount !== '30/360') return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
  const [start, end] = [from, to]
    .map(parseDay)
    .map(([year, month, day]) => year * 360 + month * 30 + Math.min(day, 30));
  return end - start;
}

/** Returns the start date for `number` 0. */
export function getDueDate(loan, number: number): string {
  if (number === 0) return loan.startDate;
  if (loan.firstDueDate) return addMonths(loan.firstDueDate, number - 1);
  return addMonths(`${loan.startDate.slice(0, 8)}${loan.paymentDay}`, number);
}

/** Returns the number of the first installment whose period starts on or after `day`. */
export function findAffectedInstallment(loan, day: string): number {
  let number = 1;
  while (addDays(getDueDate(loan, number - 1), 1) < day) number++;
  return number;
}
