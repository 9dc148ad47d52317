import type {z} from 'zod';
import {tokenPair} from '@core/protocol';
import {bodyOf, type Send} from './http';
import {hasStatus} from './serverError';

export type Tokens = z.output<typeof tokenPair>;
export type Ending = 'sessionLost' | 'revoked' | 'businessDeleted';

export interface TokenKeeper {
  tokens(): Tokens;
  save(tokens: Tokens): Promise<void>;
  end(ending: Ending): Promise<void>;
}

const ENDINGS: Record<string, Ending> = {deviceRevoked: 'revoked', businessDeleted: 'businessDeleted'};
const endingOf = (error: unknown) => (hasStatus(error, 401, 410) ? ENDINGS[error.code] : undefined);

/** Attaches the access token. However many requests find it expired at once, it is refreshed once. */
export function authorised(send: Send, keeper: TokenKeeper): Send {
  let refreshing: Promise<void> | null = null;

  async function refresh({refreshToken}: Tokens) {
    try {
      await keeper.save(bodyOf(tokenPair, await send({method: 'POST', url: '/auth/refresh', data: {refreshToken}})));
    } catch (error) {
      if (hasStatus(error, 401) && !endingOf(error)) {
        await keeper.end('sessionLost');
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const sendWith = ({accessToken}: Tokens, request: Parameters<Send>[0]) =>
    send({...request, headers: {...request.headers, Authorization: `Bearer ${accessToken}`}});

  const sendRefreshing: Send = async request => {
    const used = keeper.tokens();
    try {
      return await sendWith(used, request);
    } catch (error) {
      if (!hasStatus(error, 401) || endingOf(error)) {
        throw error;
      }
      if (keeper.tokens() === used) {
        await (refreshing ??= refresh(used));
      }
      return sendWith(keeper.tokens(), request);
    }
  };

  return async request => {
    try {
      return await sendRefreshing(request);
    } catch (error) {
      const ending = endingOf(error);
      if (ending) {
        await keeper.end(ending);
      }
      throw error;
    }
  };
}
