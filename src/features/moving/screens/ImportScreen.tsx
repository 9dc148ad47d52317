import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {Page, StepBar, type PageProps} from '@/ui';
import {ColumnsStep} from '../components/ColumnsStep';
import {FileStep} from '../components/FileStep';
import {PreviewStep} from '../components/PreviewStep';
import {QuestionsStep} from '../components/QuestionsStep';
import {RunStep} from '../components/RunStep';
import {Working} from '../components/Working';
import {useImport} from '../importing/useImport';

const STEPS = ['file', 'columns', 'preview'] as const;
const STEP_AT = {file: 0, columns: 1, questions: 2, preview: 2, running: 3, stopped: 3, finished: 3};

export function ImportScreen({navigation}: ScreenProps<'Import'>) {
  const {t} = useTranslation();
  const flow = useImport();
  const {stage} = flow;
  const step = STEP_AT[stage.at];
  const canStepBack = step > 0 && step < STEPS.length && !flow.read.busy;

  function backTo(earlier: number) {
    if (stage.at !== 'file') {
      const {file, sheet, layout} = stage;
      flow.goTo(
        earlier === 0
          ? {at: 'file', file: file.sheets.length > 1 ? file : undefined}
          : {at: 'columns', file, sheet, layout},
      );
    }
  }
  usePreventRemove(canStepBack, ({data: {action}}) =>
    ['GO_BACK', 'POP'].includes(action.type) ? backTo(step - 1) : navigation.dispatch(action),
  );

  const frame: PageProps = {
    title: t('moving.import.title'),
    subtitle: stage.file?.name,
    top: step < STEPS.length && (
      <StepBar
        steps={STEPS.map(name => t(`moving.step.${name}`))}
        current={step}
        onGoTo={canStepBack ? backTo : undefined}
      />
    ),
  };
  if (flow.read.busy) {
    return (
      <Page {...frame}>
        <Working title={t('moving.preview.reading')} message={t('moving.preview.readingHint')} done={flow.progress} />
      </Page>
    );
  }
  switch (stage.at) {
    case 'file':
      return <FileStep frame={frame} flow={flow} stage={stage} />;
    case 'columns':
      return <ColumnsStep frame={frame} flow={flow} stage={stage} />;
    case 'questions':
      return <QuestionsStep frame={frame} flow={flow} stage={stage} />;
    case 'preview':
      return <PreviewStep frame={frame} flow={flow} stage={stage} />;
    default:
      return <RunStep frame={frame} flow={flow} stage={stage} />;
  }
}
