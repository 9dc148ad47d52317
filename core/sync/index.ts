// How the server judges a push. It has no I/O, so any store of versions can use it.
export {readActions, type Action, type KnownChange} from './actions';
export {foundingChanges} from './founding';
export {judgePush} from './judge';
export {lookups, Shelf, type Counter, type Version} from './shelf';
export {asSeenFrom, hasPrivatePart, reaches} from './visibility';
export {wantedBy, type Wanted} from './wanted';
export {versionKey} from './writer';
