import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Layout, Register} from '@core/register';
import {dotted} from '@/lib/present';
import {Notice, Row, RowGroup, Section} from '@/ui';
import {problemWorkbook} from '../importing/files';
import {problemSentence} from '../wording';
import {useCounted} from './useCounted';
import {useSaveWorkbook} from './useSaveWorkbook';

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_TAP = 50;

export function HeldBack({layout, register}: {layout: Layout; register: Register}) {
  const {t} = useTranslation();
  const counted = useCounted();
  const save = useSaveWorkbook('rows-to-correct', () => problemWorkbook(layout, register));
  return (
    register.problemRows.length > 0 && (
      <Notice
        tone="warning"
        title={t('moving.held.title', {rows: counted('rows', register.problemRows.length)})}
        message={t('moving.held.hint')}
        actions={[{label: t('moving.held.save'), busy: save.busy, onPress: () => save.run()}]}
      />
    )
  );
}

export function ProblemList({problems}: Pick<Register, 'problems'>) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    problems.length > 0 && (
      <Section title={t('moving.sheet.whatToCorrect')}>
        <RowGroup>
          {problems.slice(0, shown).map((problem, place) => (
            <Row
              key={place}
              title={dotted([t('moving.held.row', {row: problem.row}), problem.column])}
              subtitle={problemSentence(problem)}
            />
          ))}
          {problems.length > shown && (
            <Row
              color="accent"
              title={t('common.showMore')}
              chevron={false}
              onPress={() => setShown(shown + SHOWN_PER_TAP)}
            />
          )}
        </RowGroup>
      </Section>
    )
  );
}
