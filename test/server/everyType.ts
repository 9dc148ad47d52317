import {draft, type Client, type Draft} from './client';

/** Actions that between them write a record of every type, in the client's branch. */
export function actionsOfEveryType(client: Client, otherBranchId: string): Draft[][] {
  const {businessId, branchId} = client.session;
  const booked = {branchId, date: client.day()};
  const [loan, item, customer] = client.pledge();
  const event = (type: string, fields = {}) => client.event(type, loan, fields);
  const payment = client.payment(loan);
  const forfeit = event('forfeit');
  const hold = event('hold', {authority: 'court', reference: '7/27'});
  const transfer = draft('transfer', {...booked, toBranchId: otherBranchId, amount: 100});
  return [
    draft('business', {name: 'Lotus Pawn'}, businessId),
    draft('branch', {name: 'North', code: 'NORTH'}),
    draft('staff', {branchId, name: 'Asha', role: 'staff'}),
    draft('scheme', {name: 'Gold', ratePct: 2, termMonths: 6}),
    draft('metalRate', {date: client.day(), gold: 1, silver: 1}),
    customer,
    [loan, item],
    draft('packet', {loanId: loan.id, packetNo: 'A1'}),
    payment,
    event('renewal', {dueDate: client.day(200)}),
    event('waiver', {amount: 5000}),
    event('topUp', {amount: 100}),
    event('itemRelease', {itemId: item.id}),
    event('release'),
    forfeit,
    event('sale', {targetId: forfeit.id, amount: 100}),
    event('refund', {targetId: payment.id, amount: 100}),
    event('void', {targetId: payment.id, reason: 'Slip'}),
    hold,
    event('holdLift', {targetId: hold.id, reason: 'Cleared'}),
    event('notice', {kind: 'overdue'}),
    event('lostTicket'),
    event('reminder', {kind: 'overdue', channel: 'sms'}),
    client.entry(),
    draft('dayClose', {...booked, counted: 0, expected: 0}),
    transfer,
    draft('transferAcceptance', {...booked, targetId: transfer.id, otherBranchId, amount: 100}),
    draft('incident', {...booked, kind: 'unlock'}),
    draft('acknowledgement', {branchId, subjectId: loan.id}),
    draft('safeAudit', {...booked, expected: 0, missing: [], unexpected: []}),
    draft('importBatch', {...booked, fileName: 'a.csv', fileDigest: 'a', loans: 0, customers: 0, state: 'running'}),
  ].map(action => [action].flat());
}
