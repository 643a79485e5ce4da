import type { Cause } from '@/shared/domain/bank/causes';
import type { Wording } from '@/shared/lib/i18n/wording';

export function describeCause(cause: Cause, { t, format }: Wording): string {
  switch (cause.kind) {
    case 'indexMonth':
      return t(`check.cause.indexMonth.${cause.lag}`);
    case 'dayCount':
      return t(`check.cause.dayCount.${cause.dayCount}`);
    case 'firstDueDate': {
      const due = t('check.cause.firstDueDate', { date: format.dayInWords(cause.date) });
      return cause.byDays ? `${due} ${t('check.cause.byDays')}` : due;
    }
    case 'firstPeriodByDays':
      return t(cause.on ? 'check.cause.byDays' : 'check.cause.notByDays');
    case 'indexFloor':
      return t(cause.on ? 'check.cause.indexFloor' : 'check.cause.noIndexFloor');
    case 'minRate':
      return cause.rate < 0
        ? t('check.cause.belowZero')
        : t('check.cause.minRate', { rate: format.rate(cause.rate) });
    case 'reviewShift':
      return t(cause.months < 0 ? 'check.cause.earlier' : 'check.cause.later');
    case 'spread':
      return t('check.cause.spread', { rate: format.rate(cause.rate) });
    case 'charge':
      return t('check.cause.charge', { amount: format.money(cause.amount) });
  }
}
