import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaperDocument} from '@/documents';
import {DocumentView} from '@/documents/view';
import {Inline, Loaded, Page, Shortcut, type EmptyProps, type IconName, type PageProps} from '@/ui';
import {OutputProgress} from './OutputProgress';
import {useDocumentOutput, type Outlet, type OutputOptions} from './useDocumentOutput';

interface Props extends OutputOptions, Omit<PageProps, 'action' | 'scroll' | 'top'> {
  /** Undefined while it loads, and null if there is none. */
  document: PaperDocument | null | undefined;
  /** The query that the document is made from. */
  source: {isError: boolean; refetch(): unknown};
  /** While there is more of the document to come, this stands in the place of saving and printing. */
  unfinished?: ReactNode;
  empty?: EmptyProps;
  excel?: boolean;
  /** For what the shop reads itself: the screen begins with the figures, and only the paper has the letterhead. */
  inHouse?: boolean;
  /** More `Shortcut`s beside the page's own. */
  shortcuts?: ReactNode;
}

const withoutLetterhead = (document: PaperDocument): PaperDocument => ({
  ...document,
  sections: document.sections.map(section => ({...section, letterhead: undefined})),
});

/** Its children stand above the document, and scroll with it. */
export function DocumentPage({
  document,
  source,
  unfinished,
  empty,
  excel,
  inHouse,
  shortcuts,
  size,
  onIssued,
  children,
  ...page
}: Props) {
  const {t} = useTranslation();
  const {send, busy, making, overlay} = useDocumentOutput({size, onIssued});
  const shown = useMemo(() => (document && inHouse ? withoutLetterhead(document) : document), [document, inHouse]);

  if (!document || !shown) {
    return (
      <Page {...page}>
        {children}
        {unfinished}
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
      {unfinished || (
        <Inline gap="xs">
          {shortcut('pdf', 'tray-arrow-down')}
          {excel && shortcut('excel', 'table-large')}
          {shortcut('share', 'share-variant-outline')}
          {shortcuts}
        </Inline>
      )}
    </>
  );
  return (
    <Page
      {...page}
      scroll={false}
      top={making && <OutputProgress {...making} />}
      action={
        !unfinished && {
          label: t('paper.output.print'),
          icon: 'printer-outline',
          busy: busy !== null,
          onPress: () => send('print', document),
        }
      }>
      <DocumentView document={shown} header={header} />
      {overlay}
    </Page>
  );
}
