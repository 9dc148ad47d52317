export {openAccount} from './account';
export {ServerError} from './serverError';
export {databaseNameOf} from './shop';
export type * from './types';
