// The cash that changed hands, from what each move says it put in or took out of the drawer. It uses none of core/.

interface Deed {
  /** Into the drawer of the branch where it was done; below zero, out of it. */
  cash?: number;
  loanId?: string;
  /** In place of those two, for one receipt over several loans. */
  cashByLoan?: Record<string, number>;
  /** The action that it undoes. Undoing a loan also undoes what happened to it before. */
  voids?: string;
  voidsLoan?: boolean;
  /** Of deeds that settle one thing, the first counts. */
  settles?: string;
  /** Of deeds that write one entry, the last counts. */
  writes?: string;
}

interface Saved extends Deed {
  move: string;
  actionId: string;
  branchId: string;
  /** The action's records, as the phone stored them. */
  records: {id: string; type: string; fields: Record<string, unknown>}[];
}

function loanByLoan(deed: Saved): Saved[] {
  const own = (loanId: string) => deed.records.filter(record => record.fields.loanId === loanId);
  const parts = Object.entries(deed.cashByLoan ?? {});
  return parts.length === 0 ? [deed] : parts.map(([loanId, cash]) => ({...deed, loanId, cash, records: own(loanId)}));
}

export function tallyCash(saved: Saved[], onServer: Map<string, {id: string; updatedAt: string; fields}>) {
  function momentOf({records, actionId}: Saved) {
    const {id, updatedAt, fields} = onServer.get(records[0].id + actionId) ?? {fields: {}};
    return fields.loanId
      ? `${fields.countsOn ?? fields.date} ${fields.paidAt ?? fields.madeAt} ${id}`
      : `${updatedAt} ${actionId}`;
  }
  const inOrder = saved
    .flatMap(loanByLoan)
    .map(deed => ({...deed, at: momentOf(deed)}))
    .sort((a, b) => (a.at < b.at ? -1 : 1));
  const backwards = [...inOrder].reverse();
  const voided = new Set(saved.map(deed => deed.voids));
  const last = new Map(inOrder.map(deed => [deed.writes, deed]));
  const loanVoidedAt = new Map(backwards.filter(deed => deed.voidsLoan).map(deed => [deed.loanId, deed.at]));
  const stands = deed => !voided.has(deed.actionId) && deed.at >= (loanVoidedAt.get(deed.loanId) ?? '');
  const first = new Map(backwards.filter(stands).map(deed => [deed.settles, deed]));

  const totals: Record<string, number> = {};
  for (const deed of inOrder) {
    const outdone =
      (deed.settles && first.get(deed.settles) !== deed) || (deed.writes && last.get(deed.writes) !== deed);
    totals[deed.branchId] = (totals[deed.branchId] ?? 0) + (!stands(deed) || outdone ? 0 : (deed.cash ?? 0));
  }
  return totals;
}
