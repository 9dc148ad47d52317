export * from './contexts';
export {useAction, useAttempt, type ActionForm} from './useAction';
export {usePagedQuery, useReadAhead, useSearch, useStoreQuery} from './useStoreQuery';
