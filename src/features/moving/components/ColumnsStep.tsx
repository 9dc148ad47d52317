import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {checkLayout, COLUMNS, FILE_LIMITS, guessLayout, kindOf, type Cell, type Column} from '@core/register';
import {CheckRow, Notice, Page, PickerBox, Pill, Row, RowGroup, Section, Sheet} from '@/ui';
import {refusalText} from '../wording';
import type {StepProps} from './step';

const ROWS_SAMPLED = 20;

const firstFew = (cells: (Cell | undefined)[], count: number) =>
  [...new Set(cells.map(cell => String(cell ?? '').trim()))]
    .filter(Boolean)
    .slice(0, count)
    .map(text => (text.length > 24 ? `${text.slice(0, 23)}…` : text))
    .join(' · ');

export function ColumnsStep({frame, flow, stage}: StepProps<'columns'>) {
  const {t} = useTranslation();
  const {sheet, layout} = stage;
  const [editing, setEditing] = useState<number | null>(null);
  const refusal = useMemo(() => checkLayout(sheet, layout), [sheet, layout]);
  const sampled = sheet.rows.slice(layout.firstRow, layout.firstRow + ROWS_SAMPLED);
  const columns = layout.headings.map((heading, place) => ({
    place,
    title: heading || t('moving.layout.unnamed', {number: place + 1}),
    sample: firstFew(
      sampled.map(row => row[place]),
      2,
    ),
    meaning: COLUMNS.find(column => layout.columns[column] === place),
  }));
  const edited = columns.find(({place}) => place === editing);
  const headingRows = sheet.rows.slice(0, FILE_LIMITS.titleRows + 1).flatMap((row, index) => {
    const cells = firstFew(row, 3);
    return cells ? {value: `${index}`, label: t('moving.layout.row', {row: index + 1, cells})} : [];
  });

  function mean(meaning: Column | undefined) {
    const others = Object.entries(layout.columns).filter(([, place]) => place !== editing);
    flow.goTo({
      ...stage,
      layout: {...layout, columns: {...Object.fromEntries(others), ...(meaning && {[meaning]: editing})}},
    });
    setEditing(null);
  }

  function notice() {
    if (refusal?.code === 'missingColumn' || refusal?.code === 'noHeadings') {
      const column = t(`moving.columns.${'column' in refusal ? refusal.column : 'name'}`);
      return <Notice tone="warning" message={t('moving.layout.missing', {column})} />;
    }
    const trouble = refusal ? refusalText(refusal) : flow.trouble;
    return trouble ? (
      <Notice tone="danger" message={trouble} />
    ) : (
      <Notice title={t(`moving.layout.${kindOf(layout)}`)} message={t('moving.layout.hint')} />
    );
  }

  return (
    <Page
      {...frame}
      action={{
        label: t('common.next'),
        icon: 'arrow-right',
        disabled: refusal !== null,
        onPress: () => flow.read.run({}),
      }}>
      {notice()}
      <PickerBox
        label={t('moving.layout.headingRow')}
        options={headingRows}
        value={`${layout.headingRow}`}
        onChange={row => flow.goTo({...stage, layout: guessLayout(sheet, Number(row))})}
      />
      <Section title={t('moving.layout.inFile')} note={t('moving.layout.readAs')}>
        <RowGroup>
          {columns.map(({place, title, sample, meaning}) => (
            <Row
              key={place}
              title={title}
              subtitle={sample}
              trailing={
                meaning ? (
                  <Pill tone="accent" label={t(`moving.columns.${meaning}`)} />
                ) : (
                  <Pill label={t('moving.layout.leftOut')} />
                )
              }
              onPress={() => setEditing(place)}
            />
          ))}
        </RowGroup>
      </Section>
      <Sheet
        open={edited !== undefined}
        title={t('moving.layout.holds', {heading: edited?.title})}
        subtitle={edited?.sample}
        onClose={() => setEditing(null)}>
        <RowGroup>
          {[undefined, ...COLUMNS].map(column => (
            <CheckRow
              key={column ?? ''}
              single
              title={t(column ? `moving.columns.${column}` : 'moving.layout.leftOut')}
              checked={column === edited?.meaning}
              onChange={() => mean(column)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Page>
  );
}
