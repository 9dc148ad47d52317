export {ServerError} from './serverError';
export type * from './types';
