export {CustomerRow} from './CustomerRow';
export {customerCards, type CustomerCard} from './queries';
export {useContact} from './useContact';
