import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {present} from '@/lib/present';
import {useServices} from '@/lib/useServices';
import {PrinterTroubleNotice, useDocumentOutput, usePaperSetup, useStationery} from '@/parts/paper';
import {Button, CheckRow, Notice, Page, RowGroup, Section, Segments, Text} from '@/ui';
import {PaperSizeRows} from '../components/PaperSizeRows';
import {testPageDocument} from '../documents/testPage';

const ROLLS = ['roll58', 'roll80'] as const;

export function PrinterScreen() {
  const {t} = useTranslation();
  const {thermalPrinters} = useServices();
  const {setup, change} = usePaperSetup();
  const paper = useStationery();
  const {send, busy, overlay} = useDocumentOutput({size: 'receipt'});
  const search = useQuery({queryKey: ['printers'], queryFn: () => thermalPrinters.list(), gcTime: 0, retry: false});

  const found = search.data?.status === 'listed' ? search.data.printers : [];
  const isChosen = ({address}: {address: string}) => address === setup.printer?.address;
  // The chosen printer stays in the list while it is switched off.
  const printers = present([!found.some(isChosen) && setup.printer, ...found]);

  return (
    <Page
      title={t('paper.printer.title')}
      action={{
        label: t('paper.printer.test'),
        icon: 'printer-outline',
        busy: busy !== null,
        onPress: () => send('print', testPageDocument(paper, setup.roll)),
      }}>
      <Section title={t('paper.printer.printOn')}>
        <RowGroup>
          <CheckRow
            single
            title={t('paper.printer.system')}
            subtitle={t('paper.printer.systemHint')}
            checked={!setup.printer}
            onChange={() => change({printer: null})}
          />
          {printers.map(printer => (
            <CheckRow
              key={printer.address}
              single
              title={printer.name}
              subtitle={t('paper.printer.bluetooth')}
              checked={isChosen(printer)}
              onChange={() => change({printer})}
            />
          ))}
        </RowGroup>
        {search.isError && <Notice tone="warning" message={t('common.failed')} />}
        {search.data && search.data.status !== 'listed' ? (
          <PrinterTroubleNotice trouble={search.data.status} />
        ) : (
          <Text variant="small" color="muted">
            {t('paper.printer.pairFirst')}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="bluetooth"
          label={t('paper.printer.lookAgain')}
          busy={search.isFetching}
          onPress={() => search.refetch()}
        />
      </Section>
      {setup.printer && (
        <Section title={t('paper.printer.width')}>
          <Segments
            label={t('paper.printer.width')}
            options={ROLLS.map(value => ({value, label: t(`paper.size.${value}`)}))}
            value={setup.roll}
            onChange={roll => change({roll})}
          />
        </Section>
      )}
      <Section title={t('paper.size.title')}>
        <PaperSizeRows />
      </Section>
      {overlay}
    </Page>
  );
}
