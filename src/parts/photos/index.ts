export {Photo, Portrait} from './Photo';
export {FormPhoto} from './PhotoBox';
