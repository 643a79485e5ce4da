import { balanceLine } from '@/features/loan/balanceLine';
import { simplifyLine } from '@/shared/ui/charts/linePath';
import { createRandomLoan, listSeeds } from '../support/randomLoans';

function interpolateValue(vertices, month: number): number {
  const [startMonth, startValue] = vertices.findLast((vertex) => vertex[0] <= month);
  const [endMonth, endValue] = vertices.find((vertex) => vertex[0] >= month);
  if (startMonth === endMonth) return startValue;
  return startValue + ((endValue - startValue) * (month - startMonth)) / (endMonth - startMonth);
}

test('simplifyLine keeps only the ends and the corner of two straight segments', () => {
  const points = [0, 10, 20, 20, 20].map((value, month) => [month, value]);
  expect(simplifyLine(points, 1).map(([month]) => month)).toEqual([0, 2, 4]);
});

test('simplifyLine stays within the tolerance for random loans', () => {
  for (const loan of listSeeds(50).map(createRandomLoan)) {
    const points = balanceLine(loan);
    const tolerance = loan.principal / 400;
    const vertices = simplifyLine(points, tolerance);
    const errors = points.map(([month, value]) =>
      Math.abs(interpolateValue(vertices, month) - value),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance * 1.000001);
  }
});
