import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {dealingOf, DocumentPage, usePaperSetup, useStationery} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {IfSlow, Sheet} from '@/ui';
import {MessageShortcuts} from '../components/MessageShortcuts';
import {otherLanguageItem} from '../components/otherLanguageItem';
import {PaperSizeRows} from '../components/PaperSizeRows';
import {dealingDocument, dealingMessage, isForCustomer, ticketPhotoKeys} from '../documents/dealing';
import {useCopies} from '../useCopies';
import {useVoidItem} from '../useVoidItem';

export function ReceiptScreen({route, navigation}: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const {visibleBranchIds} = useCounter();
  const {setup} = usePaperSetup();
  const [language, setLanguage] = useState<Language>();
  const [choosingSize, setChoosingSize] = useState(false);

  const source = useStoreQuery(dealingOf, route.params.actionId, visibleBranchIds);
  const dealing = source.data;
  const {known, duplicate, onIssued} = useCopies(dealing?.actionId ?? route.params.actionId);
  const customer = dealing?.customer?.fields;
  const paper = useStationery({
    branchId: dealing?.branchId,
    language: language ?? customer?.language,
    photoKeys: dealing ? ticketPhotoKeys(dealing) : [],
  });
  const document = useMemo(
    () => (known ? dealing && dealingDocument(paper, dealing, duplicate) : undefined),
    [known, dealing, paper, duplicate],
  );

  const voidItem = useVoidItem(dealing);
  const loanId = dealing?.files.length === 1 && dealing.files[0]?.loan.id;
  const phone = dealing && isForCustomer(dealing) && (customer?.phone || customer?.contactPhone);
  const page = (
    <>
      <DocumentPage
        title={t('paper.receipt.title')}
        size="receipt"
        document={document}
        source={source}
        onIssued={onIssued}
        empty={{
          icon: 'receipt-text-outline',
          title: t('paper.receipt.missing'),
          message: t('paper.receipt.missingHint'),
        }}
        shortcuts={phone ? <MessageShortcuts phone={phone} message={() => dealingMessage(paper, dealing)} /> : null}
        secondAction={{label: t('common.done'), onPress: () => navigation.goBack()}}
        menu={[
          loanId && {
            label: t('paper.openLoan'),
            icon: 'file-document-outline',
            onPress: () => navigation.popTo('Loan', {loanId}),
          },
          loanId && {
            label: t('paper.label'),
            icon: 'tag-outline',
            onPress: () => navigation.navigate('PacketLabel', {loanId}),
          },
          otherLanguageItem(paper.style.language, setLanguage),
          {
            label: t('paper.size.title'),
            hint: t(`paper.size.${setup.size}`),
            icon: 'file-outline',
            onPress: () => setChoosingSize(true),
          },
          {
            label: t('paper.printer.title'),
            hint: setup.printer?.name,
            icon: 'printer-pos-outline',
            onPress: () => navigation.navigate('Printer'),
          },
          voidItem,
        ]}
      />
      <Sheet open={choosingSize} title={t('paper.size.title')} onClose={() => setChoosingSize(false)}>
        <PaperSizeRows onChosen={() => setChoosingSize(false)} />
      </Sheet>
    </>
  );
  return document === undefined ? <IfSlow>{page}</IfSlow> : page;
}
