export * from './contexts';
export {useAction, useAttempt, type ActionForm} from './useAction';
export {usePagedQuery, useStoreQuery} from './useStoreQuery';
