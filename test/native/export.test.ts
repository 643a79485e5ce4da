import { parse } from 'papaparse';
import { scheduleCsv } from '@/features/export/csv';
import { exportFileName } from '@/features/export/fileName';
import { reportHtml } from '@/features/export/report';
import { fixedTerms, makeLoan, sampleLoans } from '../../dev/samples/loans';
import { createRandomLoan, listSeeds } from '../support/randomLoans';
import { createWording } from '../support/wording';

const TODAY = '2026-08-20';
const wording = createWording();

const parseCsvRows = (loan) => parse(scheduleCsv(loan, wording), { header: true }).data;
const renderReport = (loan) =>
  reportHtml(loan, { today: TODAY, source: 'ECB Data Portal' }, wording);

describe('CSV', () => {
  test.each([
    ['commaPoint', '"Flat",1,2025-02-15,3,474.21,250.00,224.21,,,99775.79,'],
    ['pointComma', '"Flat";1;2025-02-15;3;474,21;250,00;224,21;;;99775,79;'],
  ])('uses the delimiter and decimal mark of %s', (numberFormat, expected) => {
    expect(scheduleCsv(makeLoan(), createWording({ numberFormat })).split('\r\n')[1]).toBe(
      expected,
    );
  });

  test('starts with a byte-order mark', () => {
    expect(scheduleCsv(makeLoan(), wording)[0]).toBe('\ufeff');
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1'])('escapes the formula name %j', (name) => {
    expect(parseCsvRows(makeLoan({ name }))[0].Loan).toBe(`'${name}`);
  });

  test.each(['<img src=x>', 'Ático; "B", 🏠'])('keeps the name %j verbatim', (name) => {
    expect(parseCsvRows(makeLoan({ name }))[0].Loan).toBe(name);
  });

  test('leaves negative numbers unescaped', () => {
    expect(parseCsvRows(makeLoan({ terms: fixedTerms(-2400) }))[0].Interest).toBe('-20.00');
  });

  test('principal less adjustments adds up to the loan for random loans', () => {
    for (const loan of listSeeds(25).map(createRandomLoan)) {
      const repaid = parseCsvRows(loan).reduce(
        (total, row) => total + Math.round(100 * (row.Principal - row.Adjustment)),
        0,
      );
      expect(repaid).toBe(loan.principal);
    }
  });
});

describe('PDF report', () => {
  test('has every section', () => {
    const headings = [...renderReport(sampleLoans(TODAY)[0]).matchAll(/<h2>(.*?)</g)].map(
      (match) => match[1],
    );
    expect(headings).toEqual([
      'Terms',
      'Summary',
      'Rate reviews',
      'Prepayments',
      'By calendar year',
      'Schedule',
    ]);
  });

  test('escapes markup in the name', () => {
    expect(renderReport(makeLoan({ name: '<img src=x>' }))).not.toContain('<img');
  });
});

test.each([
  ['=1+1', 'Quitanza =1+1.csv'],
  ['<img src=x>', 'Quitanza img src=x.csv'],
  ['../../Ático', 'Quitanza Ático.csv'],
  ['///', 'Quitanza.csv'],
])('the file name for %j is %j', (name, expected) => {
  expect(exportFileName(name, 'csv')).toBe(expected);
});
