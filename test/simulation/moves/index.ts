// Everything that people do in a run. A move gives a `Deed`, or nothing if this phone has nothing to do it to.
import {cashMoves} from './cash';
import {customerMoves} from './customers';
import {eventMoves} from './events';
import {loanMoves} from './loans';
import {officeMoves} from './office';

export const moves = {...customerMoves, ...loanMoves, ...eventMoves, ...cashMoves, ...officeMoves};
