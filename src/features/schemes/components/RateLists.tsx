import type {ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormAmount, FormDecimal, IconButton, Inline, Pair, Section, Stack, Text} from '@/ui';
import type {SchemeControl} from '../schemeForm';

const MOST_RATES = 10;

interface Props {
  control: SchemeControl;
  kind: 'bands' | 'steps';
  /** The field that says when a row's rate applies. */
  condition(index: number): ReactNode;
}

function RateList({control, kind, condition}: Props) {
  const {t} = useTranslation();
  const name = kind === 'bands' ? 'rateBands' : 'terms.rateSteps';
  const {fields, append, remove} = useFieldArray({control, name});
  const blank = kind === 'bands' ? {from: '', ratePct: ''} : {afterDays: '', ratePct: ''};
  return (
    <Section
      title={t(`schemes.${kind}.title`)}
      action={
        fields.length < MOST_RATES && {
          label: t('common.add'),
          spokenLabel: t(`schemes.${kind}.add`),
          onPress: () => append(blank),
        }
      }>
      <Text variant="small" color="muted">
        {t(`schemes.${kind}.hint`)}
      </Text>
      {fields.map(({id}, index) => (
        <Inline key={id} gap="xs" align="flex-end">
          <Stack grow>
            <Pair>
              {condition(index)}
              <FormDecimal
                control={control}
                name={`${name}.${index}.ratePct`}
                label={t(`schemes.${kind}.rate`)}
                suffix="%"
              />
            </Pair>
          </Stack>
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t(`schemes.${kind}.remove`, {number: index + 1})}
            onPress={() => remove(index)}
          />
        </Inline>
      ))}
    </Section>
  );
}

export function RateLists({control}: {control: SchemeControl}) {
  const {t} = useTranslation();
  const from = (index: number) => (
    <FormAmount control={control} name={`rateBands.${index}.from`} label={t('schemes.bands.from')} inWords={false} />
  );
  const after = (index: number) => (
    <FormDecimal
      control={control}
      name={`terms.rateSteps.${index}.afterDays`}
      label={t('schemes.steps.after')}
      placeholder={t('pledge.summary.dueDate')}
      inputMode="numeric"
    />
  );
  return (
    <>
      <RateList control={control} kind="bands" condition={from} />
      <RateList control={control} kind="steps" condition={after} />
    </>
  );
}
