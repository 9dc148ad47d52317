import {useTranslation} from 'react-i18next';
import {dotted} from '@/lib/present';
import {useRoutes} from '@/navigation/routes';
import {Empty, Notice, Page} from '@/ui';
import {PlanFigures} from './PlanFigures';
import {HeldBack} from './Problems';
import type {StepProps} from './step';
import {useCounted} from './useCounted';
import {Working} from './Working';

export function RunStep({frame, flow, stage: {at, layout, plan}}: StepProps<'running' | 'stopped' | 'finished'>) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  const counted = useCounted();
  const {loans, customers} = plan;
  const what = dotted([
    loans.length > 0 && counted('loans', loans.length),
    customers.length > 0 && counted('customers', customers.length),
  ]);
  const pastImports = {label: t('moving.import.all'), onPress: () => flow.goTo({at: 'file'})};

  if (at === 'running') {
    // Stop stands away from where Import was, so that a double tap does not reach it.
    return (
      <Page {...frame}>
        <Working title={t('moving.import.running')} message={what} done={flow.progress} />
        <Notice
          message={t('moving.import.runningHint')}
          actions={[{label: t('moving.import.stop'), onPress: flow.stop}]}
        />
      </Page>
    );
  }
  if (at === 'stopped') {
    return (
      <Page
        {...frame}
        secondAction={pastImports}
        action={{label: t('common.continue'), onPress: () => flow.start.run()}}>
        {flow.trouble ? <Notice tone="danger" message={flow.trouble} /> : null}
        <Working title={t('moving.import.stopped')} message={t('moving.import.stoppedHint')} done={flow.progress} />
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      secondAction={pastImports}
      action={{label: t('common.done'), icon: 'check', onPress: navigation.goBack}}>
      <Empty icon="check-circle-outline" title={t('moving.import.finished')} message={what} />
      <PlanFigures plan={plan} />
      <HeldBack layout={layout} register={plan.register} />
      {loans.length > 0 && <Notice message={t('moving.import.finishedHint')} />}
    </Page>
  );
}
