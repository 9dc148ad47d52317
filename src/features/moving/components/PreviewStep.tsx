import {useTranslation} from 'react-i18next';
import {sum} from '@core/money';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {namedOptions} from '@/parts/shopChoices';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Card, Notice, Page, PickerBox, Section, Text} from '@/ui';
import {cutOffImport} from '../queries';
import {PlanFigures} from './PlanFigures';
import {HeldBack, ProblemList} from './Problems';
import type {StepProps} from './step';
import {useCounted} from './useCounted';

const ROW_KINDS = ['read', 'problem', 'void', 'heading', 'totals', 'blank'] as const;

export function PreviewStep({frame, flow, stage: {file, layout, plan}}: StepProps<'preview'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const {branch, branches} = useCounter();
  const wasCutOff = Boolean(useStoreQuery(cutOffImport, file.digest).data);
  const {register, loans, customers, open, alreadyHere} = plan;
  const isNews = loans.length + customers.length > 0;
  const line = (label: string, count: number) => count > 0 && {label, value: format.count(count)};
  const what = loans.length > 0 ? counted('loans', loans.length) : counted('customers', customers.length);
  const label = wasCutOff ? t('moving.past.finish') : t('moving.preview.import', {what});

  return (
    <Page
      {...frame}
      action={
        (isNews || wasCutOff) && {
          label,
          icon: 'tray-arrow-down',
          busy: flow.placeBranch.busy,
          onPress: () => flow.start.run(),
        }
      }>
      {flow.trouble ? <Notice tone="danger" message={flow.trouble} /> : null}
      {!isNews && register.rowCounts.read > 0 && (
        <Notice tone="success" title={t('moving.preview.nothingNew')} message={t('moving.preview.nothingNewHint')} />
      )}
      <PlanFigures plan={plan} />
      {loans.length > 0 && (
        <Text variant="small" color="muted">
          {t('moving.preview.check')}
        </Text>
      )}
      <HeldBack layout={layout} register={register} />
      {branches.length > 1 && loans.some(({loan}) => !loan.branch) && (
        <Notice icon="store-outline" message={t('moving.preview.intoBranch', {name: branch.fields.name})} />
      )}
      {plan.branches.length > 0 && (
        <Section title={t('moving.preview.branches')}>
          {plan.branches.map(({name, id, opening}) => (
            <PickerBox
              key={name}
              label={t('moving.preview.loansOf', {name})}
              value={id}
              options={present([
                opening && {value: opening.id, label: t('moving.preview.newBranch', opening)},
                ...namedOptions(branches),
              ])}
              onChange={chosen => flow.placeBranch.run({name, id: chosen})}
            />
          ))}
        </Section>
      )}
      {register.rowCounts.read > 0 && (
        <Section title={t('moving.preview.found')}>
          <Card>
            <Breakdown
              lines={[
                line(t('moving.preview.open'), open.count),
                line(t('moving.preview.closed'), loans.length - open.count),
                line(t('moving.preview.loansHere'), alreadyHere.loans),
                line(t('moving.preview.newCustomers'), customers.length),
                line(t('moving.preview.incomplete'), customers.filter(({details}) => !details.phone).length),
                line(t('moving.preview.customersHere'), alreadyHere.customers),
              ]}
            />
          </Card>
        </Section>
      )}
      <ProblemList problems={register.problems} />
      <Section title={t('moving.rows.title')}>
        <Card>
          <Breakdown
            lines={ROW_KINDS.map(kind => line(t(`moving.rows.${kind}`), register.rowCounts[kind]))}
            total={line(t('common.total'), sum(Object.values(register.rowCounts)))}
          />
        </Card>
        {register.unusedHeadings.length > 0 && (
          <Text variant="small" color="muted">
            {t('moving.rows.unused', {headings: register.unusedHeadings.join(', ')})}
          </Text>
        )}
      </Section>
    </Page>
  );
}
