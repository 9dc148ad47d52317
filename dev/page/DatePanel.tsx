import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {devProcess} from '../browser/devProcess';
import {formatInstant, Panel} from './parts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const STEPS = {'+5 min': 5 * MINUTE, '+1 day': DAY, '+7 days': 7 * DAY, '+30 days': 30 * DAY};

export function DatePanel({clockLead, timeZone}: {clockLead: number; timeZone?: string}) {
  const client = useQueryClient();
  const move = useMutation({
    mutationFn: devProcess.moveClock,
    onSuccess: state => client.setQueryData(['state'], state),
  });
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 5000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Panel title={timeZone ? `Date in ${timeZone}` : 'Date'}>
      <time className="figure">{formatInstant(now + clockLead, timeZone)}</time>
      <div className="row">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => move.mutate(step)}>
            {label}
          </button>
        ))}
      </div>
      <form className="row" action={form => move.mutate(Number(form.get('days')) * DAY)}>
        <input name="days" type="number" min={1} max={3650} required aria-label="Days to move" placeholder="Days" />
        <button>Move the date</button>
      </form>
      {move.isError && <p role="alert">The date was not moved: {move.error.message}</p>}
      <p>Time passes for the server and every phone together, so the PIN lock comes back.</p>
    </Panel>
  );
}
