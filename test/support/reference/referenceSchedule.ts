import {
  calculateDailyInterest,
  calculateFee,
  calculateMonthlyInterest,
  calculatePayment,
  countPayments,
} from './arithmetic';
import { addDays, addMonths, findAffectedInstallment, getDueDate } from './calendar';

// A slow, exact implementation of docs/calculation-rules.md that imports nothing from src/.

const sortByDate = (events) => [...events].sort((a, b) => a.date.localeCompare(b.date));

function applyTerms(state, loan, terms, number: number) {
  state.terms = terms;
  state.spread = terms.spread;
  state.rate = terms.rateType === 'variable' ? terms.initialVariableRate : terms.fixedRate;
  state.estimated = false;
  state.payment = calculatePayment(state);
  state.firstReviewNumber = Infinity;
  if (terms.rateType === 'mixed') state.firstReviewNumber = number + terms.fixedMonths;
  if (terms.rateType === 'variable') {
    state.firstReviewNumber = findAffectedInstallment(loan, terms.firstReviewDate);
  }
}

function applyReview(state, loan, number: number) {
  const { terms } = state;
  const offset = number - state.firstReviewNumber;
  if (offset < 0 || offset % terms.reviewMonths !== 0) return;

  const isMixed = terms.rateType === 'mixed';
  const date = isMixed
    ? addDays(getDueDate(loan, number - 1), 1)
    : addMonths(terms.firstReviewDate, offset);
  const review = loan.reviews.find((candidate) => candidate.date === date);
  if (!review) {
    state.estimated = true;
    if (isMixed && offset === 0 && terms.initialVariableRate !== undefined) {
      state.rate = terms.initialVariableRate;
      state.payment = calculatePayment(state);
    }
  } else if (review.kind !== 'skipped') {
    state.spread = review.spread ?? state.spread;
    const index = terms.indexFloorAtZero ? Math.max(review.index, 0) : review.index;
    state.rate =
      review.rate ?? Math.min(Math.max(index + state.spread, terms.minRate), terms.maxRate);
    state.estimated = false;
    state.payment = calculatePayment(state);
  }
}

function applyPrepayment(state, prepayment, previousDueDate: string) {
  const amount = Math.min(prepayment.amount, state.balance);
  state.prepayments.push({
    amount,
    fee: calculateFee(amount, prepayment.feeRate),
    accruedInterest: calculateDailyInterest(
      { ...state, balance: amount },
      previousDueDate,
      prepayment.date,
    ),
  });
  state.balance -= amount;
  if (state.balance === 0 || state.pausedCount > 0) return;
  if (prepayment.mode === 'term') state.remaining = countPayments(state);
  else state.payment = calculatePayment(state);
}

function applyStatement(state, statement) {
  state.balance = statement.balance;
  state.rate = statement.rate ?? state.rate;
  state.estimated &&= statement.rate === undefined;
  state.remaining = statement.remaining ?? state.remaining;
  state.payment = statement.payment ?? calculatePayment(state);
  if (statement.payment && !statement.remaining) state.remaining = countPayments(state);
}

function applyBalanceEvents(state, throughDate: string, previousDueDate: string) {
  while (state.balance > 0 && state.balanceEvents[0]?.date <= throughDate) {
    const event = state.balanceEvents.shift();
    if ('mode' in event) applyPrepayment(state, event, previousDueDate);
    else applyStatement(state, event);
  }
}

function applyPause(state, pause) {
  if (state.pausedCount > 0) return;
  state.pauseKind = pause.kind;
  state.pausedCount = pause.months;
  if (pause.extendsTerm) state.remaining += pause.months;
}

function payInstallment(state, loan, number: number) {
  const [from, dueDate] = [getDueDate(loan, number - 1), getDueDate(loan, number)];
  const isOddFirstPeriod = number === 1 && addMonths(dueDate, -1) !== from;
  const chargesByDays = loan.dayCount !== '30/360' || (isOddFirstPeriod && loan.firstPeriodByDays);
  const monthlyInterest = calculateMonthlyInterest(state.balance, state.rate);
  const interest = chargesByDays ? calculateDailyInterest(state, from, dueDate) : monthlyInterest;

  let principal = Math.max(0, state.payment - (isOddFirstPeriod ? monthlyInterest : interest));
  if (state.pausedCount > 0) principal = state.pauseKind === 'holiday' ? 0 - interest : 0;
  if (state.remaining === 1 || principal > state.balance) principal = state.balance;

  state.balance -= principal;
  state.remaining--;
  if (state.pausedCount === 1 && state.balance > 0) state.payment = calculatePayment(state);
  if (state.pausedCount > 0) state.pausedCount--;

  const { rate, balance, estimated } = state;
  return { dueDate, rate, payment: interest + principal, interest, principal, balance, estimated };
}

export function buildReferenceSchedule(loan) {
  const numberEvents = (events) =>
    sortByDate(events).map((event) => ({
      ...event,
      number: findAffectedInstallment(loan, event.date),
    }));
  const changes = numberEvents(loan.changes);
  const pauses = numberEvents(loan.pauses);
  const state = {
    balance: loan.principal,
    remaining: loan.termMonths,
    dayCount: loan.dayCount,
    pausedCount: 0,
    balanceEvents: sortByDate([...loan.prepayments, ...loan.statements]),
    prepayments: [],
  };
  applyTerms(state, loan, loan.terms, 1);

  const rows = [];
  for (let number = 1; state.balance > 0; number++) {
    const previousDueDate = getDueDate(loan, number - 1);
    applyBalanceEvents(state, previousDueDate, previousDueDate);
    for (const change of changes.filter((event) => event.number === number)) {
      state.remaining = change.remaining ?? state.remaining;
      applyTerms(state, loan, change.terms, number);
    }
    applyReview(state, loan, number);
    for (const pause of pauses.filter((event) => event.number === number)) applyPause(state, pause);
    applyBalanceEvents(state, addDays(getDueDate(loan, number), -1), previousDueDate);
    if (state.balance > 0) rows.push(payInstallment(state, loan, number));
  }
  return { rows, prepayments: state.prepayments };
}

/** Serializes the fields that both implementations produce, one line per row, for fast diffs. */
export function serializeSchedule({ rows, prepayments }): string {
  return [
    ...rows.map((row) => [
      row.dueDate,
      row.rate,
      row.payment,
      row.interest,
      row.principal,
      row.balance,
      row.estimated,
    ]),
    ...prepayments.map((line) => [line.amount, line.fee, line.accruedInterest]),
  ].join('\n');
}
