import { type Loan, loanSchema } from '../loan';
import { sumOf } from '../money';
import { type Cause, type Inquiry, listedCauses, suppose, suspectTerms } from './causes';
import { impliedRate, matchesButForPayment, reproduces, rowFor } from './receipt';
import { solveRate, toContractStep } from './solveRate';

/** One or two causes, and the loan that results from them. */
export interface Explanation {
  causes: Cause[];
  loan: Loan;
}

// A cause with a free value fits by chance more easily than one from a short list.
const UNLIKELINESS: Record<Cause['kind'], number> = {
  indexMonth: 10,
  dayCount: 11,
  firstPeriodByDays: 11,
  indexFloor: 12,
  firstDueDate: 13,
  reviewShift: 13,
  minRate: 15,
  spread: 15,
  charge: 18,
};

const calculateWeight = ({ causes }: Explanation) =>
  sumOf(causes, ({ kind }) => UNLIKELINESS[kind]);

function extend(base: Explanation, cause: Cause, inquiry: Inquiry): Explanation | undefined {
  if (base.causes.some(({ kind }) => kind === cause.kind)) return undefined;
  const loan = suppose(base.loan, cause, inquiry);
  return loan && { causes: [...base.causes, cause], loan };
}

function withCharge(base: Explanation, inquiry: Inquiry): Explanation | undefined {
  const { receipt } = inquiry;
  const row = rowFor(base.loan, receipt);
  if (!row || receipt.payment <= row.payment || !matchesButForPayment(row, receipt))
    return undefined;
  const amount = receipt.payment - row.payment;
  // With only a payment to go by, a charge would explain anything at all.
  const unchecked = receipt.interest === undefined && receipt.balance === undefined;
  if (unchecked && (base.causes.length > 0 || amount > row.payment / 5)) return undefined;
  return extend(base, { kind: 'charge', amount }, inquiry);
}

function withSolved(base: Explanation, kind: 'spread' | 'minRate', inquiry: Inquiry) {
  const terms = suspectTerms(inquiry)?.terms;
  if (!terms || base.causes.some((cause) => cause.kind === kind)) return undefined;
  const loanAt = (rate: number) => suppose(base.loan, { kind, rate }, inquiry);
  const solved = solveRate(kind, { loan: base.loan, rate: terms[kind] }, inquiry.receipt, loanAt);
  return solved && { causes: [...base.causes, { kind, rate: solved.rate }], loan: solved.loan };
}

/** The spread or floor that the receipt's own rate points to. With it, the other can be solved. */
function hintedCauses(inquiry: Inquiry): Cause[] {
  const terms = suspectTerms(inquiry)?.terms;
  const implied = impliedRate(inquiry.loan, inquiry.receipt);
  const row = rowFor(inquiry.loan, inquiry.receipt);
  if (!terms || !row || implied === undefined || implied === row.rate) return [];
  return [
    { kind: 'spread', rate: toContractStep(terms.spread + implied - row.rate) },
    { kind: 'minRate', rate: toContractStep(implied) },
  ];
}

/**
 * Tries the likely causes, one and then two at a time, and returns those that reproduce the
 * receipt, simplest first. It yields its progress from 0 to 1, so that a screen can stay alive.
 */
export function* explainReceipt(inquiry: Inquiry): Generator<number, Explanation[]> {
  const found = new Map<string, Explanation>();
  const fits = (candidate: Explanation | undefined): boolean => {
    if (!candidate || !reproduces(candidate.loan, inquiry.receipt)) return false;
    const names = candidate.causes.map((cause) => JSON.stringify(cause)).sort();
    const needless = names.length > 1 && names.some((name) => found.has(name));
    if (!needless && loanSchema.safeParse(candidate.loan).success)
      found.set(names.join(), candidate);
    return true;
  };

  const entered: Explanation = { causes: [], loan: inquiry.loan };
  const listed = listedCauses(inquiry);
  const attempts = [
    ...[...listed, ...hintedCauses(inquiry)].map((cause) => () => extend(entered, cause, inquiry)),
    () => withSolved(entered, 'spread', inquiry),
    () => withSolved(entered, 'minRate', inquiry),
  ];

  const unfitting: { single: Explanation; partners: Cause[] }[] = [];
  fits(withCharge(entered, inquiry));
  for (const [position, attempt] of attempts.entries()) {
    const single = attempt();
    if (single && !fits(single)) unfitting.push({ single, partners: listed.slice(position + 1) });
    yield (0.2 * position) / attempts.length;
  }

  for (const [position, { single, partners }] of unfitting.entries()) {
    for (const cause of partners) fits(extend(single, cause, inquiry));
    fits(withCharge(single, inquiry));
    fits(withSolved(single, 'spread', inquiry));
    fits(withSolved(single, 'minRate', inquiry));
    yield 0.2 + (0.8 * (position + 1)) / unfitting.length;
  }
  return [...found.values()].sort((a, b) => calculateWeight(a) - calculateWeight(b));
}
