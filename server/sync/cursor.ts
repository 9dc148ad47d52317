// A cursor is a stamp, in microseconds, written as an ISO 8601 instant.

export const cursorOf = (stamp: number) =>
  new Date(Math.floor(stamp / 1000)).toISOString().replace('Z', `${String(stamp % 1000).padStart(3, '0')}Z`);

export function stampOf(cursor: string) {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return Math.max(0, Date.parse(cursor) * 1000 + Number(microseconds.padEnd(3, '0')));
}
