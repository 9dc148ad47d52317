import {useEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import type {Handset} from '../browser/handset';
import {HandsetPanel} from './HandsetPanel';

interface Props {
  title: string;
  device: string;
  clockLead: number;
  /** Where this phone's own controls go. */
  panels: HTMLElement | null;
}

export function Phone({title, device, clockLead, panels}: Props) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [handset, setHandset] = useState<Handset>();
  const address = `/phone.html?device=${device}`;

  useEffect(() => {
    const element = frame.current;
    const take = () => setHandset(element?.contentWindow?.handset);
    element?.addEventListener('handset', take);
    return () => element?.removeEventListener('handset', take);
  }, []);
  useEffect(() => handset?.set({clockLead}), [handset, clockLead]);

  const open = (page: string) => frame.current?.contentWindow?.location.replace(page);
  const panel = handset && (
    <HandsetPanel title={title} handset={handset}>
      <button onClick={() => open(address)}>Restart</button>
      <button onClick={() => open(`${address}&erase`)}>Erase</button>
      <a href={address}>Open alone</a>
    </HandsetPanel>
  );

  return (
    <>
      <iframe ref={frame} title={title} src={address} />
      {panels && createPortal(<div>{panel}</div>, panels)}
    </>
  );
}
