export {DrawerWarning} from './DrawerWarning';
export {PastDayNotice} from './PastDayNotice';
export {TransferRow} from './TransferRow';
