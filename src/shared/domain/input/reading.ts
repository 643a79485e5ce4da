export type InputProblem =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'separators'
  | 'amountDecimals'
  | 'rateDecimals'
  | 'notWhole'
  | 'dateShape'
  | 'shortYear'
  | 'yearOutOfRange'
  | 'noSuchMonth'
  | 'noSuchDay';

/** What typed or pasted text means, or why it means nothing. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

export const readAs = <Value>(value: Value): Reading<Value> => ({ ok: true, value });
export const refuse = (problem: InputProblem): Reading<never> => ({ ok: false, problem });
