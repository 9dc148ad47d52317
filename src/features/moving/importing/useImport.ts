// The way from a picked file to a finished import. Each stage holds all that the ones before it settled.
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {pause} from '@core/pause';
import {
  FILE_LIMITS,
  guessLayout,
  MEGABYTE,
  openRegister,
  readRegister,
  type Answers,
  type Layout,
  type Question,
  type Sheet,
} from '@core/register';
import {useServices} from '@/lib/useServices';
import {useAttempt, useCounter} from '@/session/hooks';
import {importRegister} from '../actions';
import {refusalText} from '../wording';
import {planImport, type ImportPlan} from './plan';

export interface PickedFile {
  name: string;
  digest: string;
  sheets: Sheet[];
}
type Laid = {file: PickedFile; sheet: Sheet; layout: Layout};
type Planned = Laid & {plan: ImportPlan};

export type Stage =
  | {at: 'file'; file?: PickedFile}
  | ({at: 'columns'} & Laid)
  | ({at: 'questions'; questions: Question[]; answers: Answers} & Laid)
  | ({at: 'preview'} & Planned)
  | ({at: 'running' | 'stopped' | 'finished'} & Planned);

// Opening a workbook is one long call, so the screen first gets to say that it is busy.
const afterDrawing = () => pause(50);

// The reader reports far more often than is worth drawing.
const coarse = (done: number) => Math.floor(done * 10) / 10;

export function useImport() {
  const {t} = useTranslation();
  const {files, crypto} = useServices();
  const {shift, today, settings} = useCounter();
  const [stage, setStage] = useState<Stage>({at: 'file'});
  const [trouble, setTrouble] = useState('');
  const [progress, setProgress] = useState(0);
  const stopAsked = useRef(false);
  const goTo = (next: Stage) => {
    setTrouble('');
    setProgress(0);
    setStage(next);
  };
  const chooseSheet = (file: PickedFile, sheet: Sheet) =>
    goTo({at: 'columns', file, sheet, layout: guessLayout(sheet)});
  const inPlace = {onFailure: setTrouble};

  const pick = useAttempt<void, void>(
    async () => {
      const picked = await files.pick(FILE_LIMITS.megabytes * MEGABYTE);
      if (picked.status === 'cancelled') {
        return;
      }
      goTo({at: 'file'});
      if (picked.status !== 'picked') {
        return setTrouble(refusalText({code: 'tooBig', limit: FILE_LIMITS.megabytes}));
      }
      await afterDrawing();
      const opened = openRegister(picked.bytes);
      if ('refusal' in opened) {
        return setTrouble(refusalText(opened.refusal));
      }
      const file = {name: picked.name, digest: await crypto.digest(picked.bytes), sheets: opened.sheets};
      const [only, another] = file.sheets;
      return only && !another ? chooseSheet(file, only) : goTo({at: 'file', file});
    },
    {onFailure: () => setTrouble(t('moving.file.unreadable'))},
  );

  const read = useAttempt<Answers, void>(async (_, answers) => {
    if (stage.at === 'file') {
      return;
    }
    const {file, sheet, layout} = stage;
    const shop = {
      today,
      country: settings.country,
      ratePct: settings.defaultRatePct,
      termMonths: settings.defaultTermMonths,
      unnamedItem: t('moving.columns.description'),
    };
    const reading = await readRegister(sheet, layout, {shop, answers, onProgress: done => setProgress(coarse(done))});
    if ('refusal' in reading) {
      goTo({at: 'columns', file, sheet, layout});
      setTrouble(refusalText(reading.refusal));
    } else if ('questions' in reading) {
      goTo({at: 'questions', file, sheet, layout, answers, ...reading});
    } else {
      goTo({at: 'preview', file, sheet, layout, plan: await planImport(shift, reading.register, {today})});
    }
  }, inPlace);

  const placeBranch = useAttempt<{name: string; id: string}, void>(async (_, chosen) => {
    if (stage.at === 'preview') {
      const branchIds = Object.fromEntries([...stage.plan.branches, chosen].map(({name, id}) => [name, id]));
      goTo({...stage, plan: await planImport(shift, stage.plan.register, {today, branchIds})});
    }
  }, inPlace);

  const start = useAttempt<void, void>(
    async actionId => {
      if (!('plan' in stage)) {
        return;
      }
      let finished = false;
      stopAsked.current = false;
      goTo({...stage, at: 'running'});
      try {
        finished = await importRegister(shift, actionId, {
          ...stage,
          onProgress: setProgress,
          shouldStop: () => stopAsked.current,
        });
      } finally {
        setStage({...stage, at: finished ? 'finished' : 'stopped'});
      }
    },
    {onFailure: message => setTrouble(message === t('session.nothingSaved') ? t('moving.import.failed') : message)},
  );

  const stop = () => (stopAsked.current = true);
  return {stage, trouble, progress, goTo, chooseSheet, pick, read, placeBranch, start, stop};
}

export type ImportFlow = ReturnType<typeof useImport>;
