import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {partsOf, pdfFile, pdfFiles, workbookFile, type PaperDocument, type PaperSize, type Part} from '@/documents';
import {useThermalPress} from '@/documents/view';
import {Cancelled} from '@/lib/progress';
import {useCrashReport} from '@/lib/useCrashReport';
import {useServices} from '@/lib/useServices';
import type {FileContent, PairedPrinter, PrinterTrouble} from '@/services';
import {Sheet, toast} from '@/ui';
import {PartsSheet} from './PartsSheet';
import {PrinterTroubleNotice} from './PrinterTroubleNotice';
import {useMaking} from './useMaking';
import {usePaperSetup} from './usePaperSetup';

export type Outlet = 'pdf' | 'excel' | 'share' | 'print';

export interface OutputOptions {
  /** `receipt` is the size chosen on this phone. Receipts and labels go to its Bluetooth printer, if it has one. */
  size: 'receipt' | Extract<PaperSize, 'a4' | 'a4Landscape' | 'label'>;
  /** The document has left the app or, if that is not `confirmed`, may have. */
  onIssued?(outlet: Outlet, outcome: {confirmed: boolean}): unknown;
}

/** Saves, shares and prints documents, one job at a time. Put `overlay` anywhere in the screen. */
export function useDocumentOutput({size, onIssued}: OutputOptions) {
  const {t} = useTranslation();
  const {pdf, files, sharing, systemPrinter, thermalPrinters} = useServices();
  const report = useCrashReport();
  const {setup} = usePaperSetup();
  const {press, bed} = useThermalPress();
  const {make, making} = useMaking();
  const [busy, setBusy] = useState<Outlet | null>(null);
  const [stuck, setStuck] = useState<{trouble: PrinterTrouble; document: PaperDocument} | null>(null);
  const [choosing, setChoosing] = useState<{outlet: 'share' | 'print'; parts: Part[]} | null>(null);
  const running = useRef(false);
  const chosenPrinter = size === 'receipt' || size === 'label' ? setup.printer : null;

  const paper = size === 'receipt' ? setup.size : size;
  const asPdf = (document: PaperDocument) => make('pdf', onProgress => pdfFile(document, paper, pdf, onProgress));

  async function save(made: FileContent[]) {
    let place = '';
    for (const {name, mimeType, bytes} of made) {
      place = await files.save(name, mimeType, [bytes]);
    }
    toast.success(t(made.length > 1 ? 'paper.parts.saved' : 'paper.output.saved', {place, parts: made.length}));
    return true;
  }

  async function print(document: PaperDocument, printer: PairedPrinter | null) {
    if (!printer) {
      const outcome = await systemPrinter.print(await asPdf(document));
      return outcome !== 'cancelled' && outcome;
    }
    const job = await press(document, setup.roll);
    const status = job && (await thermalPrinters.send(printer.address, job)).status;
    if (status === 'sent') {
      toast.success(t('paper.output.sent', {name: printer.name}));
    } else if (status) {
      setStuck({trouble: status, document});
    }
    return status === 'sent';
  }

  async function send(outlet: Outlet, document: PaperDocument, printer = chosenPrinter) {
    const ways = {
      pdf: async () => save(await make('pdf', onProgress => pdfFiles(document, paper, pdf, onProgress))),
      excel: async () => save([await make('excel', onProgress => workbookFile(document, onProgress))]),
      share: async () => sharing.file(await asPdf(document)),
      print: () => print(document, printer),
    };
    if (running.current) {
      return;
    }
    if (outlet === 'share' || outlet === 'print') {
      const parts = partsOf(document);
      if (parts) {
        return setChoosing({outlet, parts});
      }
    }
    running.current = true;
    setBusy(outlet);
    setStuck(null);
    try {
      const issued = await ways[outlet]();
      if (issued) {
        await onIssued?.(outlet, {confirmed: issued !== 'unconfirmed'});
      }
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        report(error);
        toast.error(t(`paper.output.failed.${outlet}`));
      }
    } finally {
      running.current = false;
      setBusy(null);
    }
  }

  const overlay = (
    <>
      {bed}
      {choosing && !busy && (
        <PartsSheet {...choosing} onPick={part => send(choosing.outlet, part)} onClose={() => setChoosing(null)} />
      )}
      {stuck && (
        <Sheet
          title={t('paper.trouble.title')}
          subtitle={chosenPrinter?.name}
          onClose={() => setStuck(null)}
          action={{label: t('common.retry'), icon: 'refresh', onPress: () => send('print', stuck.document)}}
          secondAction={{label: t('paper.trouble.otherPrinter'), onPress: () => send('print', stuck.document, null)}}>
          <PrinterTroubleNotice trouble={stuck.trouble} />
        </Sheet>
      )}
    </>
  );
  return {send, busy, making, overlay};
}
