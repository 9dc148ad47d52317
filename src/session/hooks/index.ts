export * from './contexts';
export {useAction, useAttempt} from './useAction';
export {usePagedQuery, useStoreQuery} from './useStoreQuery';
