export {DocumentView} from './DocumentView';
export {useThermalPress} from './useThermalPress';
