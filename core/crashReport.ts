const ERROR_CLASS = /^[A-Za-z]*Error$/;
const ERROR_CODE = /^[A-Z]+(_[A-Z]+)+$/;
const STACK_FRAME = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * What a crash report may say of an error: its kind, its code and where it was thrown.
 * The message is dropped whole, because no filter can tell a customer's name from any other word.
 */
export function withoutUserData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const kind = ERROR_CLASS.test(thrown.name) ? thrown.name : 'Error';
  const code = 'code' in thrown && typeof thrown.code === 'string' && ERROR_CODE.test(thrown.code) ? thrown.code : '';
  const frames = (thrown.stack ?? '')
    .split('\n')
    .slice(thrown.message.split('\n').length)
    .filter(line => STACK_FRAME.test(line));

  const report = new Error(`${kind} ${code}`.trim());
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}
