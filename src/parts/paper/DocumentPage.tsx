import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaperDocument} from '@/documents';
import {DocumentView} from '@/documents/view';
import {Inline, Loaded, Page, Shortcut, type EmptyProps, type IconName, type PageProps} from '@/ui';
import {useDocumentOutput, type Outlet, type OutputOptions} from './useDocumentOutput';

interface Props extends OutputOptions, Omit<PageProps, 'action' | 'scroll'> {
  /** Undefined while it loads, and null if there is none. */
  document: PaperDocument | null | undefined;
  /** The query that the document is made from. */
  source: {isError: boolean; refetch(): unknown};
  empty?: EmptyProps;
  excel?: boolean;
  /** More `Shortcut`s beside the page's own. */
  shortcuts?: ReactNode;
}

/** Its children stand above the document, and scroll with it. */
export function DocumentPage({document, source, empty, excel, shortcuts, size, onIssued, children, ...page}: Props) {
  const {t} = useTranslation();
  const {send, busy, overlay} = useDocumentOutput({size, onIssued});

  if (!document) {
    return (
      <Page {...page}>
        {children}
        <Loaded query={{data: document, isError: source.isError, refetch: source.refetch}} empty={empty}>
          {() => null}
        </Loaded>
      </Page>
    );
  }

  const shortcut = (outlet: Outlet, icon: IconName) => (
    <Shortcut
      icon={busy === outlet ? 'timer-sand' : icon}
      label={t(`paper.output.${outlet}`)}
      disabled={busy !== null}
      onPress={() => send(outlet, document)}
    />
  );
  const header = (
    <>
      {children}
      <Inline gap="xs">
        {shortcut('pdf', 'tray-arrow-down')}
        {excel && shortcut('excel', 'table-large')}
        {shortcut('share', 'share-variant-outline')}
        {shortcuts}
      </Inline>
    </>
  );
  return (
    <Page
      {...page}
      scroll={false}
      action={{
        label: t('paper.output.print'),
        icon: 'printer-outline',
        busy: busy !== null,
        onPress: () => send('print', document),
      }}>
      <DocumentView document={document} header={header} />
      {overlay}
    </Page>
  );
}
