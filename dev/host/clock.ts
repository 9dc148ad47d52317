export interface MovableClock {
  now(): number;
  /** How far ahead of the true time it runs, in milliseconds. */
  lead(): number;
  move(milliseconds: number): void;
}

export function movableClock(lead = 0): MovableClock {
  return {
    now: () => Date.now() + lead,
    lead: () => lead,
    move(milliseconds) {
      lead += milliseconds;
    },
  };
}
