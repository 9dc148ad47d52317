export interface MovableClock {
  now(): number;
  /** How far ahead of the true time it runs, in milliseconds. */
  lead(): number;
  move(milliseconds: number): void;
  /** Shows that time for as long as the job takes. Phones do not follow. */
  stoppedAt<Result>(time: number, job: () => Promise<Result>): Promise<Result>;
}

export function movableClock(lead = 0): MovableClock {
  let stopped: number | null = null;
  return {
    now: () => stopped ?? Date.now() + lead,
    lead: () => lead,
    move(milliseconds) {
      lead += milliseconds;
    },
    stoppedAt(time, job) {
      stopped = time;
      return job().finally(() => (stopped = null));
    },
  };
}
