export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const DEFAULT_LIMITS = {
  /** Codes mailed to one e-mail address in an hour. */
  codesPerAddress: 10,
  /** Calls to each sign-in route from one network address in a minute. */
  signInsPerCaller: 120,
  /** Calls in a minute from one device or, without a token, from one network address. */
  requestsPerCaller: 12_000,
  /** The body of a push. */
  pushBytes: 8 * 1024 * 1024,
  /** Any other JSON body. */
  bodyBytes: 16 * 1024,
  /** A pulled page ends with the action that reaches either of these. */
  pageVersions: 5000,
  pageBytes: 4 * 1024 * 1024,
};
export type Limits = typeof DEFAULT_LIMITS;

const UNREACHABLE = 2_000_000_000;

export const NO_RATE_LIMITS: Partial<Limits> = {
  codesPerAddress: UNREACHABLE,
  signInsPerCaller: UNREACHABLE,
  requestsPerCaller: UNREACHABLE,
};
