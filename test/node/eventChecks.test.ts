import { leavesBalloon, pauseProblem } from '@/shared/domain/eventChecks';
import { makeLoan } from '../../dev/samples/loans';

const PAUSE = {
  id: 'first',
  date: '2026-01-15',
  kind: 'holiday',
  months: 6,
  extendsTerm: false,
} as const;

test.each([
  [{ date: '2026-06-15' }, 'overlaps'],
  [{ date: '2026-07-15' }, undefined],
  [{ date: '2049-07-15' }, 'endsTooLate'],
  [{ date: '2049-07-15', extendsTerm: true }, undefined],
])('pauseProblem of a second pause with %j is %s', (fields, expected) => {
  expect(pauseProblem(makeLoan({ pauses: [PAUSE] }), { ...PAUSE, id: 'second', ...fields })).toBe(
    expected,
  );
});

test.each([
  [{ payment: 30_000 }, true],
  [{ payment: 47_421 }, false],
  [{ payment: 30_000, rate: 0, remaining: 300 }, false],
])('leavesBalloon of a statement with %j is %s', (fields, expected) => {
  const statement = { id: 'statement', date: '2026-01-15', balance: 9_000_000, ...fields };
  expect(leavesBalloon(makeLoan(), statement)).toBe(expected);
});
