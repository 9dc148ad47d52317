export * from './device';
export {httpAdapter} from './network';
export {clockFollowing, nodeServices, type NodeOptions} from './services';
