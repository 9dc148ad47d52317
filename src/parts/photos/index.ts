export {Photo, Portrait} from './Photo';
export {FormPhoto} from './PhotoBox';
export {usePhoto} from './usePhoto';
