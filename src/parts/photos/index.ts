export {Photo, Portrait} from './Photo';
export {FormPhoto, PhotoBox} from './PhotoBox';
export {usePhoto} from './usePhoto';
