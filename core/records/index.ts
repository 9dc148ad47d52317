export {removesId} from './customer';
export type {PrintedFigures} from './events';
export * as field from './fields';
export {LANGUAGES, LIMITS, METHODS, type Language, type Method} from './fields';
export {COUNTINGS, schemeTerms, type SchemeTerms} from './loan';
export * from './read';
export {GRANTABLE, type Grantable, type Permission} from './rule';
export {EXTRAS, type Extra} from './shop';
export * from './types';
