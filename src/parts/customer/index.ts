export {CustomerRow, customerShape} from './CustomerRow';
export {customerCards, type CustomerCard} from './queries';
export {useContact} from './useContact';
