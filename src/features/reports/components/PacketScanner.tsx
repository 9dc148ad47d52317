import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/lib/useServices';
import {StatusPill} from '@/parts/loan';
import {CodeReader} from '@/parts/paper';
import {useCounter} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {IconButton, Notice, Row, RowGroup, Section} from '@/ui';
import {markPacket, scanPacket, type Scan} from '../safe/actions';
import {useNotSaved} from '../safe/useNotSaved';

/** The camera reports a label many times a second while it is in view. */
const SAME_LABEL_MS = 2000;
const TONES = {found: 'success', again: 'info', stray: 'danger'} as const;

function ScanNotice({scan}: {scan: Scan}) {
  const {t} = useTranslation();
  if (scan.outcome === 'unknown' || scan.outcome === 'several') {
    return (
      <Notice
        tone="warning"
        title={t(`books.safe.scan.${scan.outcome}`, {code: scan.code})}
        message={t(`books.safe.scan.${scan.outcome}Hint`)}
      />
    );
  }
  const {number, customerName, firstItem} = scan.loan;
  return (
    <Notice
      tone={TONES[scan.outcome]}
      title={t(`books.safe.scan.${scan.outcome}`, {number})}
      message={`${customerName} · ${firstItem}`}
    />
  );
}

export function PacketScanner({strays}: {strays: LoanSummary[]}) {
  const {t} = useTranslation();
  const {shift, visibleBranchIds} = useCounter();
  const {clock, haptics} = useServices();
  const notSaved = useNotSaved();
  const [scan, setScan] = useState<Scan | null>(null);
  const last = useRef({code: '', seenAt: 0});

  function read(code: string) {
    const stillInView = last.current.code === code && clock.elapsed() - last.current.seenAt < SAME_LABEL_MS;
    last.current = {code, seenAt: clock.elapsed()};
    if (!stillInView) {
      scanPacket(shift, code, visibleBranchIds).then(result => {
        setScan(result);
        if (result.outcome === 'found') {
          haptics.success();
        } else if (result.outcome !== 'again') {
          haptics.failure();
        }
      }, notSaved);
    }
  }

  return (
    <>
      <CodeReader label={t('books.safe.number')} onCode={read}>
        {scan && <ScanNotice scan={scan} />}
      </CodeReader>
      {strays.length > 0 && (
        <Section title={t('books.safe.unexpected')}>
          <RowGroup>
            {strays.map(loan => (
              <Row
                key={loan.id}
                title={loan.number}
                subtitle={loan.customerName}
                trailing={<StatusPill loan={loan} />}
                actions={
                  <IconButton
                    icon="close"
                    label={t('books.safe.remove', {number: loan.number})}
                    onPress={() => markPacket(shift, loan.id, null).then(() => setScan(null), notSaved)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
