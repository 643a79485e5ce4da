import { explainReceipt } from '@/shared/domain/bank/explain';
import { impliedRate } from '@/shared/domain/bank/receipt';
import { runGenerator } from '../../dev/runGenerator';
import { fixedTerms, makeLoan } from '../../dev/samples/loans';
import { createReceiptScenario } from '../../dev/samples/receiptScenarios';
import { listSeeds } from '../support/randomLoans';
import { buildReferenceSchedule } from '../support/reference/referenceSchedule';

const serializeKinds = (kinds: string[]) => [...kinds].sort().join();

describe('200 loans entered with one or two errors', () => {
  const results = listSeeds(200)
    .map(createReceiptScenario)
    .map((scenario) => ({
      ...scenario,
      explanations: runGenerator(explainReceipt(scenario.inquiry)),
    }));

  test('the true causes are among the first three offered in at least 95%', () => {
    const hits = results.filter(({ expectedKinds, explanations }) =>
      explanations
        .slice(0, 3)
        .some(
          ({ causes }) =>
            serializeKinds(causes.map(({ kind }) => kind)) === serializeKinds(expectedKinds),
        ),
    );
    expect(hits.length).toBeGreaterThanOrEqual(190);
  });

  test('every explanation reproduces the receipt in the reference implementation', () => {
    for (const { inquiry, explanations } of results) {
      for (const { loan } of explanations) {
        const { rows } = buildReferenceSchedule(loan);
        const row = rows.find(({ dueDate }) => dueDate === inquiry.receipt.dueDate);
        expect({ ...row, payment: row.payment + loan.monthlyCharge }).toMatchObject(
          inquiry.receipt,
        );
      }
    }
  });
});

describe('a receipt at another fixed rate', () => {
  const [receipt] = buildReferenceSchedule(makeLoan({ terms: fixedTerms(37_500) })).rows;

  test('has no explanation', () => {
    const inquiry = { loan: makeLoan(), receipt, euribor: {}, today: '2026-01-01' };
    expect(runGenerator(explainReceipt(inquiry))).toEqual([]);
  });

  test('implies that rate from its interest', () => {
    expect(impliedRate(makeLoan(), receipt)).toBe(37_500);
  });

  test('implies that rate from its payment alone', () => {
    expect(impliedRate(makeLoan(), { dueDate: receipt.dueDate, payment: receipt.payment })).toBe(
      37_500,
    );
  });
});
