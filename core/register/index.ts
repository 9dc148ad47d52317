export {COLUMNS, type Column, type ColumnPlaces} from './columns';
export {customerKey} from './customers';
export {guessLayout, type Layout} from './layout';
export {openRegister} from './open';
export {checkLayout, kindOf, readRegister, type ReadOptions} from './read';
export {FILE_LIMITS, type Cell, type Refusal, type Sheet} from './sheet';
export * from './types';
export {writeRateSteps} from './words';
