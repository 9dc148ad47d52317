export * from './device';
export {httpAdapter} from './network';
export {clockFollowing, nodeServices, type NodeOptions, type NodeServices} from './services';
