import {createLogger, type Logger} from 'vite';

// Kysely's reader of migration files imports a computed path. The app's migrations are code, and never use it.
const KYSELY_FILE_IMPORT = /kysely\.js.*migrationFolder.*dynamic import cannot be analyzed/s;

/** Prints every warning but that one. */
export function quietLogger(): Logger {
  const logger = createLogger('warn', {allowClearScreen: false});
  const {warn} = logger;
  logger.warn = (message, options) => KYSELY_FILE_IMPORT.test(message) || warn(message, options);
  return logger;
}
