import fc from 'fast-check';
import {addDays} from '@core/dates';
import {principalChange, totalOf} from '@core/ledger';
import {figuresOn, interestWorking, itemShares, paymentPreview, replayLoan} from '@core/loans';
import {sum} from '@core/money';
import {LIMITS, METHODS} from '@core/records';
import {anyHistory, day, eventId, history, historyWithoutVoids, runningHistory} from '../support/histories';

const holds = (...parts) => fc.assert(fc.property(...parts), {seed: 2027, numRuns: 300});
const plus = (made, event) => ({
  ...made,
  events: [...made.events, {...history({}, [event]).events[0], id: eventId(99)}],
});
const cashByMethod = movements => METHODS.map(by => sum(movements.map(one => (one.method === by ? one.amount : 0))));

test('paying X lowers the debt by X', () => {
  holds(runningHistory, fc.nat(90), fc.double({min: 0, max: 1, noNaN: true}), (made, wait, part) => {
    const {state} = replayLoan(made);
    const on = addDays(state.lastEventOn, wait);
    const debt = figuresOn(state, on).settlement;
    fc.pre(debt > 0);
    const amount = Math.min(LIMITS.amount, debt, Math.ceil(debt ** (1 - part)));
    const {state: after, steps} = replayLoan(plus(made, ['payment', on, {amount}]));
    expect({...steps.at(-1).figures, rounding: 0}).toMatchObject(
      paymentPreview({...state, roundDownTo: 0}, on, amount),
    );
    expect(figuresOn(after, on).settlement).toBe(debt - amount);
    expect(after.interestPaidUntil >= state.interestPaidUntil).toBe(true);
  });
});

test('shares add up', () => {
  holds(anyHistory, made => {
    const {state} = replayLoan(made);
    const shares = itemShares(made, state, day(420));
    expect(sum(shares.map(share => share.principal))).toBe(state.principal);
    expect(sum(shares.map(share => share.interest))).toBe(figuresOn(state, day(420)).interestDue);
  });
});

test('a voided entry leaves the figures and books of a twin that never had it', () => {
  holds(historyWithoutVoids, fc.nat(), fc.nat(400), (made, pick, on) => {
    fc.pre(made.events.length > 0);
    const target = made.events[pick % made.events.length];
    const voided = replayLoan(plus(made, ['void', on, {targetId: target.id}]));
    const twin = replayLoan({...made, events: made.events.filter(event => event !== target)});
    expect(figuresOn(voided.state, day(420))).toEqual(figuresOn(twin.state, day(420)));
    expect(voided.state.anomalies).toEqual(twin.state.anomalies);
    expect(totalOf(voided.movements)).toEqual(totalOf(twin.movements));
    expect(cashByMethod(voided.movements)).toEqual(cashByMethod(twin.movements));
  });
});

test('the order in which events arrive changes nothing', () => {
  const shuffled = anyHistory.chain(made =>
    fc.tuple(fc.constant(made), fc.shuffledSubarray(made.events, {minLength: made.events.length})),
  );
  holds(shuffled, ([made, events]) => {
    expect(replayLoan({...made, events})).toEqual(replayLoan(made));
  });
});

test('principal out at the start, with what moved in a range, is principal out at the end', () => {
  holds(anyHistory, fc.nat(400), fc.nat(400), (made, first, length) => {
    const [start, end] = [day(first), day(first + length)];
    const moved = totalOf(replayLoan(made).movements.filter(({date}) => date > start && date <= end));
    const [before, after] = [start, end].map(on => replayLoan(made, on).state);
    expect(before.principal + principalChange(moved)).toBe(after.principal);
    expect(Number(!before.closedOn) + moved.opened).toBe(Number(!after.closedOn));
  });
});

test('nothing that happens later changes the books of a past day', () => {
  holds(anyHistory, fc.nat(400).map(day), (made, on) => {
    expect(replayLoan(made).movements.filter(({date}) => date <= on)).toEqual(replayLoan(made, on).movements);
  });
});

test('all money that moved is accounted for', () => {
  holds(anyHistory, made => {
    const {state, movements} = replayLoan(made);
    const seconds = state.anomalies.filter(({kind}) => kind === 'secondSettlement').map(({recordId}) => recordId);
    const isSecond = ({recordId, kind}) => seconds.includes(recordId) && kind !== 'void';
    const unexplained = sum(movements.filter(isSecond).map(({amount}) => amount));
    fc.pre(!state.anomalies.some(({kind}) => kind === 'overRefunded' || kind === 'saleWithoutForfeit'));
    const total = totalOf(movements);
    const fromSale = state.sale ? total.forfeited + total.saleInterest + total.saleResult : 0;
    expect(sum(cashByMethod(movements))).toBe(
      total.interest + total.fees + total.recovered + total.owed + fromSale - total.lent + unexplained,
    );
    expect(total.owed).toBe(state.owedToCustomer);
    expect(JSON.parse(JSON.stringify(state))).toEqual(state);
  });
});

test('the working of the interest agrees with what was collected', () => {
  holds(anyHistory, made => {
    fc.pre(!made.loan.fields.isOldEntry && !made.loan.fields.interestPaidUntil);
    const replay = replayLoan(made);
    const {interest, waived} = totalOf(replay.movements);
    expect(interestWorking(replay, day(420))).toMatchObject({paid: interest, waived});
  });
});

test('a loan brought forward from its state runs on as the original does', () => {
  holds(runningHistory, made => {
    const {state} = replayLoan(made);
    fc.pre(state.principal <= LIMITS.amount);
    const {agreedRatePct: ratePct, interestPaidUntil} = state;
    const copy = replayLoan(history({...made.loan.fields, ratePct, interestPaidUntil, broughtForward: state}));
    expect(figuresOn(copy.state, day(500))).toEqual(figuresOn(state, day(500)));
  });
});
