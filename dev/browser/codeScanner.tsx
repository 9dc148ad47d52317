import {useEffect, useEffectEvent} from 'react';
import type {CodeScannerProps} from '@/services';
import type {BrowserDatabases} from './databases';
import type {Handset} from './handset';

const NEWEST_TICKETS = `select fields ->> 'provisionalNo' as code from records
  where type = 'loan' order by updatedAt desc limit 200`;

export const pretendScanner = (handset: Handset, databases: BrowserDatabases) =>
  function CodeScanner({onCode, onDenied}: CodeScannerProps) {
    const read = useEffectEvent(onCode);
    const refuse = useEffectEvent(onDenied);

    useEffect(() => {
      if (!handset.state().cameraAllowed) {
        refuse();
        return;
      }
      handset.set({scan: code => read(code)});
      void databases.peek(NEWEST_TICKETS).then(rows => handset.set({ticketCodes: rows.map(row => String(row.code))}));
      return () => handset.set({scan: null});
    }, []);

    return <p className="viewfinder">Pretend camera. Give it a code under “Scanner” on the dev page.</p>;
  };
