import {useSyncExternalStore, type ReactNode} from 'react';
import type {Handset, Switches} from '../browser/handset';
import {OutputRow} from './OutputRow';
import {formatInstant, Panel, Switch} from './parts';

const SWITCHES: [keyof Switches, string][] = [
  ['airplaneMode', 'Airplane mode'],
  ['cameraAllowed', 'Allow camera and photos'],
  ['notificationsAllowed', 'Allow notifications'],
  ['printerOn', 'Bluetooth printer on'],
  ['printCancelled', 'Cancel the print dialog'],
  ['printDialogSilent', 'Android’s print dialog'],
  ['storageFull', 'Storage full'],
];
const NEWEST_SHOWN = 3;

export function HandsetPanel({title, handset, children}: {title: string; handset: Handset; children: ReactNode}) {
  const state = useSyncExternalStore(handset.subscribe, handset.state);
  const {scan, shown, scheduled, outputs} = state;

  return (
    <Panel title={title}>
      <div>
        {SWITCHES.map(([name, label]) => (
          <Switch key={name} label={label} on={state[name]} onChange={on => handset.set({[name]: on})} />
        ))}
      </div>
      <div className="row">{children}</div>

      {scan && (
        <>
          <h3>Scanner</h3>
          <div className="row">
            <select aria-label="Ticket to scan" value="" onChange={event => scan(event.target.value)}>
              <option value="">Hold up a ticket…</option>
              {state.ticketCodes.map(code => (
                <option key={code}>{code}</option>
              ))}
            </select>
          </div>
          <form className="row" action={form => scan(String(form.get('code')))}>
            <input name="code" required aria-label="Code to scan" placeholder="Code on the ticket" />
            <button>Scan</button>
          </form>
        </>
      )}

      <h3>Notifications</h3>
      {shown.length === 0 && <p>None is showing.</p>}
      {shown.slice(0, NEWEST_SHOWN).map(reminder => (
        <button key={reminder.id} className="slip" onClick={() => handset.tapNotification(reminder.id)}>
          <b>{reminder.title}</b>
          {reminder.body}
          <small>{formatInstant(reminder.at)}</small>
        </button>
      ))}
      {scheduled.length > 0 && (
        <details>
          <summary>{scheduled.length} scheduled</summary>
          {scheduled.map(reminder => (
            <p key={reminder.id}>
              {formatInstant(reminder.at)}: {reminder.title}. {reminder.body}
            </p>
          ))}
        </details>
      )}

      <h3>Saved, sent and printed</h3>
      {outputs.length === 0 && <p>Files, messages, calls and print-outs appear here.</p>}
      {outputs.map(output => (
        <OutputRow key={output.id} output={output} />
      ))}
    </Panel>
  );
}
