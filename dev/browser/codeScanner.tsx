import {useEffect, useEffectEvent} from 'react';
import type {CodeScannerProps} from '@/services';
import type {Handset} from './handset';

export const pretendScanner = (handset: Handset) =>
  function CodeScanner({onCode, onDenied}: CodeScannerProps) {
    const read = useEffectEvent(onCode);
    const refuse = useEffectEvent(onDenied);

    useEffect(() => {
      if (!handset.state().cameraAllowed) {
        refuse();
        return;
      }
      handset.set({scan: code => read(code)});
      return () => handset.set({scan: null});
    }, []);

    return <p className="viewfinder">Pretend camera. Give it a code under “Scanner” on the dev page.</p>;
  };
