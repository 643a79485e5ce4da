import { unparse } from 'papaparse';
import type { Loan } from '@/shared/domain/loan';
import type { Wording } from '@/shared/lib/i18n/wording';
import { textOf } from '@/shared/ui/form/fieldRules';
import { exportLines } from './scheduleTable';

// Excel needs this mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Whatever a spreadsheet would run, but not a negative number.
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)\s*[=+\-@]/;

/** Numbers take the user's decimal mark, and dates the ISO form that every spreadsheet reads. */
export function scheduleCsv(loan: Loan, wording: Wording): string {
  const { t, format } = wording;
  const fields = [
    t('export.loan'),
    t('schedule.number'),
    t('common.date'),
    `${t('loan.rate')} (%)`,
    t('loan.payment'),
    t('loan.interest'),
    t('loan.principal'),
    t('prepayment.feeAmount'),
    t('export.adjustment'),
    t('loan.balance'),
    t('export.note'),
  ];
  const data = exportLines(loan, wording).map((line) => [
    loan.name,
    textOf(line.n, String),
    line.date,
    textOf(line.rate, format.plainRate),
    ...[line.payment, line.interest, line.principal, line.fee, line.adjustment, line.balance].map(
      (cents) => textOf(cents, format.plainAmount),
    ),
    line.note,
  ]);
  const delimiter = format.decimalMark === ',' ? ';' : ',';
  // Quoted, so that a spreadsheet that splits on the other delimiter cannot cut a name in two.
  const quotes = fields.map((_, column) => column === 0);
  return (
    BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter, quotes, escapeFormulae: FORMULA })
  );
}
