import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

const ERRORS = {
  badRequest: [400, 'The request is not well formed.'],
  wrongCode: [400, 'The code is wrong, used or expired.'],
  signedOut: [401, 'Sign in to continue.'],
  tokenExpired: [401, 'The access token has expired. Refresh it.'],
  deviceRevoked: [401, 'The owner has revoked this device.'],
  ownerDeviceOnly: [403, 'Only a device signed in with the owner’s e-mail address can do this.'],
  otherBusiness: [403, 'The photo belongs to another business.'],
  notFound: [404, 'There is nothing at this address.'],
  businessDeleted: [410, 'The owner has deleted this business.'],
  tooLarge: [413, 'The request is too large.'],
  unsupportedType: [415, 'This type of content is not accepted.'],
  tooManyRequests: [429, 'Too many requests. Try again later.'],
  internal: [500, 'The server failed. Try again later.'],
  unavailable: [503, 'The server cannot reach a service that it needs. Try again later.'],
} as const;
type ErrorCode = keyof typeof ERRORS;

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string = ERRORS[code][1], options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERRORS[code][0];
  }
}

/** For `catch`: a service that the server depends on has failed. */
export const unavailable = (service: string) => (cause: unknown) => {
  throw new ApiError('unavailable', `The server cannot reach its ${service}. Try again later.`, {cause});
};

/** What may be logged of an error. Its message is left out, since libraries quote addresses and values in theirs. */
export function loggable(error: unknown) {
  const {name, code, stack = ''} = Object(error) as Partial<FastifyError>;
  return {name, code, at: stack.split('\n').flatMap(line => /^\s+at (.*)/.exec(line)?.[1] ?? [])};
}

function explain(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500, message} = error;
  if (statusCode >= 500) {
    return new ApiError('internal', undefined, {cause: error});
  }
  const code = statusCode === 413 ? 'tooLarge' : statusCode === 415 ? 'unsupportedType' : 'badRequest';
  return new ApiError(code, message.slice(0, 300));
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const {code, message, statusCode, cause} = explain(error);
  if (statusCode >= 500) {
    request.log.error({failure: loggable(cause)}, message);
  }
  return reply.status(statusCode).send({error: {code, message}});
}
