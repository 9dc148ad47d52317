import {z} from 'zod';

export function portSetting(): number | undefined {
  if (!process.env.PORT) return undefined;
  const port = z.coerce.number().int().min(0).max(65535).safeParse(process.env.PORT);
  if (!port.success) throw new Error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  return port.data;
}

/** Runs a command that serves until it is stopped. `start` gives the function that stops it. */
export function runUntilStopped(start: () => Promise<() => Promise<unknown>>) {
  start().then(
    stop => {
      let stopping: Promise<unknown> | undefined;
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.removeAllListeners(signal);
        process.on(signal, () => (stopping ??= stop().finally(() => process.exit())));
      }
    },
    (error: Error) => {
      console.error(error.message || error);
      process.exit(1);
    },
  );
}
