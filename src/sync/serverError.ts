/** `code` is the server's own, or `unreachable`, or `addressRefused`. */
export class ServerError extends Error {
  override readonly name = 'ServerError';
  readonly code: string;
  /** 0 when no answer came from our server. */
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(code: string, {status = 0, retryAfterMs = 0, message = code} = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ServerError =>
  error instanceof ServerError && statuses.includes(error.status);
