export {CodeReader} from './CodeReader'; // Camera, keyboard scanner or typing.
export {DocumentPage} from './DocumentPage'; // A whole screen: the document, with Save as PDF, Share, Print and Excel.
export {PrinterTroubleNotice} from './PrinterTroubleNotice';
export {copiesOf, dealingOf, type Dealing} from './queries';
export {useDocumentOutput, type Outlet} from './useDocumentOutput'; // The same outlets, for a screen with its own layout.
export {usePaperSetup} from './usePaperSetup';
export {useReceiptAhead} from './useReceiptAhead';
export {useStationery, useStationeryOrder} from './useStationery';
