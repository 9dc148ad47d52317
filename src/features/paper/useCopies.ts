import {useState} from 'react';
import {copiesOf, type Outlet} from '@/parts/paper';
import {noteIncident} from '@/session';
import {useAction, useStoreQuery} from '@/session/hooks';

/**
 * Whether the next copy of a receipt is a duplicate. Saving or sharing it and then printing it, in one visit to
 * the screen, is still the first issue, and so is printing after a dialog that may have been cancelled.
 */
export function useCopies(actionId: string) {
  const copies = useStoreQuery(copiesOf, actionId);
  const [triedNow, setTriedNow] = useState(0);
  const note = useAction((shift, _, {outlet}: {outlet: Outlet; copy: number}) =>
    noteIncident(shift, {kind: 'printed', subjectId: actionId, detail: outlet}),
  );
  const issued = copies.data ?? 0;

  async function onIssued(outlet: Outlet, {confirmed}: {confirmed: boolean}) {
    setTriedNow(count => count + Number(outlet !== 'print' || !confirmed));
    // The copy's number keeps a quick second copy from being taken for a double tap.
    await note.run({outlet, copy: issued + 1});
    await copies.refetch();
  }
  return {known: copies.data !== undefined, duplicate: issued > triedNow, onIssued};
}
