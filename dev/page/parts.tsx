import type {ReactNode} from 'react';

export const Panel = ({title, children}: {title: string; children: ReactNode}) => (
  <section className="panel" aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

export const Switch = ({label, on, onChange}: {label: string; on: boolean; onChange(on: boolean): void}) => (
  <label className="switch">
    {label}
    <input type="checkbox" role="switch" checked={on} onChange={event => onChange(event.target.checked)} />
  </label>
);

export const formatInstant = (milliseconds: number, timeZone?: string) =>
  new Date(milliseconds).toLocaleString('en-GB', {dateStyle: 'medium', timeStyle: 'short', timeZone});
