import {webcrypto} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LruMap} from 'toad-cache';
import {ApiError} from '../errors';
import {HOUR_MS} from '../limits';

const ACCESS_LIFE_MS = HOUR_MS;

/** Whom a token names. Whether that device is still signed in is read from the database on every call. */
export interface Caller {
  businessId: string;
  deviceId: string;
}
type Session = Caller & {generation: number};

export async function createTokens(secret: Buffer, now: () => number) {
  const key = await webcrypto.subtle.importKey('raw', secret, {name: 'HMAC', hash: 'SHA-256'}, false, [
    'sign',
    'verify',
  ]);
  const sign = (typ: string, claims: object) =>
    new SignJWT({...claims}).setProtectedHeader({alg: 'HS256', typ}).sign(key);

  async function read<Claims>(typ: string, token: string) {
    try {
      return (await jwtVerify<Claims>(token, key, {typ, algorithms: ['HS256'], currentDate: new Date(now())})).payload;
    } catch (error) {
      throw new ApiError(error instanceof errors.JWTExpired ? 'tokenExpired' : 'signedOut');
    }
  }

  // Checking a signature costs more than the rest of a held pull, and a device shows the same token for an hour.
  const checked = new LruMap<Caller & {exp: number}>(20_000);
  async function readAccess(token: string): Promise<Caller> {
    const known = checked.get(token);
    if (known && now() < known.exp * 1000) {
      return known;
    }
    const claims = await read<Caller & {exp: number}>('access', token);
    checked.set(token, claims);
    return claims;
  }

  return {
    /** A refresh token holds no time or random part, so the same generation always gives the same one. */
    issue: async ({businessId, deviceId, generation}: Session) => ({
      accessToken: await sign('access', {
        businessId,
        deviceId,
        generation,
        exp: Math.floor((now() + ACCESS_LIFE_MS) / 1000),
      }),
      refreshToken: await sign('refresh', {businessId, deviceId, generation}),
    }),
    readAccess,
    readRefresh: (token: string): Promise<Session> => read<Session>('refresh', token),
  };
}
export type Tokens = Awaited<ReturnType<typeof createTokens>>;
