import {z} from 'zod';
import {errorReply} from '@core/protocol';

export const failures = {default: errorReply};
export const done = {204: z.undefined().describe('Done.'), ...failures};
/** For a route that needs no token. */
export const open = {security: []};
