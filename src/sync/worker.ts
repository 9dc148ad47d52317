import {hasStatus, ServerError} from './serverError';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
// Only a new sign-in mends a 401. Asking now and then is how a locked phone learns that its business was deleted.
const SIGNED_OUT_DELAY_MS = 15 * 60_000;

/** Doubles with each failure. The random part keeps a shop's phones from all coming back at one moment. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);

function askedDelayMs(error: unknown) {
  if (hasStatus(error, 401)) {
    return SIGNED_OUT_DELAY_MS;
  }
  return error instanceof ServerError ? error.retryAfterMs : 0;
}

export interface Worker {
  start(): void;
  stop(): void;
  /** There is new work. A worker that is backing off keeps waiting. */
  wake(): void;
  /** The way is clear again: ends a backoff, though not a wait that the server asked for. */
  hurry(): void;
}

/** Runs a job in the background, one run at a time. A job that gives a number runs again after that many ms. */
export function worker(job: () => Promise<number | void>): Worker {
  let started = false;
  let running = false;
  let wanted = false;
  let failures = 0;
  let pause: {timer: ReturnType<typeof setTimeout>; asked: boolean} | null = null;

  function resume() {
    clearTimeout(pause?.timer);
    pause = null;
    void run();
  }

  function runAgain(afterMs: number, asked: boolean) {
    wanted = true;
    pause = started && afterMs > 0 ? {timer: setTimeout(resume, afterMs), asked} : null;
  }

  async function run() {
    if (running || pause || !started || !wanted) {
      return;
    }
    running = true;
    wanted = false;
    try {
      const restMs = await job();
      failures = 0;
      if (typeof restMs === 'number') {
        runAgain(restMs, false);
      }
    } catch (error) {
      const askedMs = askedDelayMs(error);
      runAgain(Math.max(askedMs, backoffMs(++failures)), askedMs > 0);
    }
    running = false;
    void run();
  }

  function wake() {
    wanted = true;
    void run();
  }

  return {
    wake,
    start() {
      started = true;
      wake();
    },
    stop() {
      started = false;
      failures = 0;
      resume();
    },
    hurry() {
      if (pause && !pause.asked) {
        failures = 0;
        resume();
      }
    },
  };
}
