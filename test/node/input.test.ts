import * as fc from 'fast-check';
import { plusDays } from '@/shared/domain/dates';
import { readDay, writeDay } from '@/shared/domain/input/days';
import { flipSign, readAmount, readCount, readRate } from '@/shared/domain/input/numbers';
import { numberFormats } from '@/shared/lib/format/numbers';
import { CURRENCIES, NUMBER_FORMATS } from '@/shared/lib/storage/settings';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const numericText = fc.string({ unit: fc.constantFrom(..."0123456789.,-/ '%e€"), maxLength: 10 });

describe('readAmount', () => {
  test.each([
    ['100000', 10_000_000],
    ['100.000', 10_000_000],
    ['100,000', 10_000_000],
    ['100 000', 10_000_000],
    ['1500.5', 150_050],
    ['1500,5', 150_050],
    ['1500,', 150_000],
    [',5', 50],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56 €', 123_456],
    ["1'234.56", 123_456],
    ['1\u00a0234,56\u00a0€', 123_456],
    ['1\u202f234,56', 123_456],
  ])('parses %j', (text, value) => {
    expect(readAmount(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['1.2.3', 'separators'],
    ['1500.555', 'amountDecimals'],
    ['12abc', 'notANumber'],
    ['1e5', 'notANumber'],
    ['-5', 'negative'],
    [' ', 'empty'],
  ])('rejects %j as %s', (text, problem) => {
    expect(readAmount(text)).toEqual({ ok: false, problem });
  });

  test.each(NUMBER_FORMATS)('parses every amount formatted as %s', (numberFormat) => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom(...CURRENCIES), (value, currency) => {
        const format = numberFormats(numberFormat, currency);
        for (const formatAmount of [format.money, format.amountAtRest, format.amountInField]) {
          expect(readAmount(formatAmount(value))).toEqual({ ok: true, value });
        }
      }),
    );
  });
});

describe('readRate', () => {
  test.each([
    ['3.125', 31_250],
    ['3,125', 31_250],
    ['3,125 %', 31_250],
    ['-0,25', -2500],
    ['−0.25', -2500],
    ['+1', 10_000],
    ['-0', 0],
  ])('parses %j', (text, value) => {
    expect(readRate(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['3.12345', 'rateDecimals'],
    ['1,2,3', 'separators'],
    ['-', 'notANumber'],
  ])('rejects %j as %s', (text, problem) => {
    expect(readRate(text)).toEqual({ ok: false, problem });
  });

  test.each(NUMBER_FORMATS)('parses every rate formatted as %s', (numberFormat) => {
    const format = numberFormats(numberFormat, 'EUR');
    fc.assert(
      fc.property(fc.integer({ min: -10_000, max: 250_000 }), (value) => {
        expect(readRate(format.rate(value))).toEqual({ ok: true, value });
        expect(readRate(format.plainRate(value))).toEqual({ ok: true, value });
      }),
    );
  });
});

test.each([
  ['0.25', '-0.25'],
  ['−0.25', '0.25'],
])('flipSign turns %j into %j', (text, expected) => {
  expect(flipSign(text)).toBe(expected);
});

test.each([readAmount, readRate, readCount])(
  '%p returns an integer or a problem for any text',
  (parseText) => {
    fc.assert(
      fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
        const result = parseText(text);
        expect(result.ok ? Number.isSafeInteger(result.value) : Boolean(result.problem)).toBe(true);
      }),
    );
  },
);

describe('readDay', () => {
  test.each(['05012025', '5/1/2025', '05.01.2025', '2025-01-05'])('parses %j day first', (text) => {
    expect(readDay(text, 'dayFirst')).toEqual({ ok: true, value: '2025-01-05' });
  });

  test('parses month first', () => {
    expect(readDay('5/1/2025', 'monthFirst')).toEqual({ ok: true, value: '2025-05-01' });
  });

  test.each([
    ['31/02/2025', 'noSuchDay'],
    ['29/02/2100', 'noSuchDay'],
    ['01/13/2025', 'noSuchMonth'],
    ['5/1/25', 'shortYear'],
    ['01/01/0001', 'yearOutOfRange'],
    ['tomorrow', 'dateShape'],
  ])('rejects %j as %s', (text, problem) => {
    expect(readDay(text, 'dayFirst')).toEqual({ ok: false, problem });
  });

  test.each(['dayFirst', 'monthFirst'] as const)('parses every date formatted %s', (order) => {
    fc.assert(
      fc.property(fc.nat(70_000), (offset) => {
        const value = plusDays('1950-01-01', offset);
        expect(readDay(writeDay(value, order), order)).toEqual({ ok: true, value });
      }),
    );
  });

  test('accepts exactly the dates that exist', () => {
    fc.assert(
      fc.property(
        fc.nat(35),
        fc.nat(14),
        fc.integer({ min: 1990, max: 2110 }),
        (day, month, year) => {
          const date = new Date(Date.UTC(year, month - 1, day));
          const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
          expect(readDay(`${day}/${month}/${year}`, 'dayFirst').ok).toBe(exists);
        },
      ),
    );
  });
});
