import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {HUNDREDTHS} from '@core/money';
import {COUNTINGS, type ShopRecord} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {allSchemes} from '@/store';
import {
  DraftNotice,
  FormAmount,
  FormChoice,
  FormDecimal,
  FormSwitch,
  FormText,
  LoadedPage,
  Page,
  Pair,
  PickerBox,
  RowGroup,
  Section,
} from '@/ui';
import {saveScheme} from '../actions';
import {RateLists} from '../components/RateLists';
import {WorkedExample} from '../components/WorkedExample';
import {ROUNDINGS, schemeForm, schemeValues} from '../schemeForm';

function SchemeForm({title, scheme}: {title: string; scheme?: ShopRecord<'scheme'>}) {
  const {t} = useTranslation();
  const {shortMoney} = useFormat();
  const {settings} = useCounter();
  const form = useForm({resolver: zodResolver(schemeForm), defaultValues: schemeValues(scheme?.fields, settings)});
  const {control} = form;
  const counting = useWatch({control, name: 'terms.counting'});
  const draft = useKeptForm(form, `scheme.${scheme?.id ?? 'new'}`);
  const save = useAction(saveScheme, {form, onDone: useSaved('schemes.saved', draft)});
  const submit = form.handleSubmit(details => save.run({...details, id: scheme?.id}));

  return (
    <Page
      title={title}
      top={<WorkedExample control={control} />}
      action={{label: t('schemes.save'), busy: save.busy, onPress: () => submit()}}>
      <DraftNotice {...draft} />
      <FormText
        control={control}
        name="name"
        label={t('schemes.name')}
        autoFocus={!scheme}
        autoCapitalize="sentences"
      />
      <Pair>
        <FormDecimal control={control} name="ratePct" label={t('pledge.terms.rate')} suffix="%" />
        <FormDecimal control={control} name="termMonths" label={t('pledge.terms.term')} inputMode="numeric" />
      </Pair>
      <PickerBox
        label={t('schemes.countingLabel')}
        hint={counting === 'startedBlocks' ? undefined : t(`paper.scheme.${counting}`)}
        options={COUNTINGS.map(value => ({value, label: t(`schemes.counting.${value}`)}))}
        value={counting}
        onChange={chosen => {
          // A field that goes out of sight must not keep an error.
          form.resetField('terms.blockDays');
          form.setValue('terms.counting', chosen, {shouldDirty: true});
        }}
      />
      <Pair>
        {counting === 'startedBlocks' && (
          <FormDecimal control={control} name="terms.blockDays" label={t('schemes.blockDays')} inputMode="numeric" />
        )}
        <FormDecimal
          control={control}
          name="terms.minimumDays"
          label={t('schemes.minimumDays')}
          placeholder={t('common.none')}
          inputMode="numeric"
        />
      </Pair>
      <FormChoice
        control={control}
        name="terms.roundDownTo"
        label={t('schemes.rounding')}
        options={ROUNDINGS.map(unit => ({
          value: String(unit),
          label: unit ? shortMoney(unit * HUNDREDTHS) : t('schemes.exact'),
        }))}
      />
      <Section title={t('schemes.atPayout')}>
        <RowGroup>
          <FormSwitch control={control} name="terms.firstMonthInAdvance" title={t('schemes.advance')} />
        </RowGroup>
        <Pair>
          <FormAmount
            control={control}
            name="feeAmount"
            label={t('schemes.feeAmount')}
            placeholder={t('common.none')}
            inWords={false}
          />
          <FormDecimal
            control={control}
            name="feePct"
            label={t('schemes.feePct')}
            placeholder={t('common.none')}
            suffix="%"
          />
        </Pair>
      </Section>
      <RateLists control={control} />
      {scheme && (
        <RowGroup>
          <FormSwitch
            control={control}
            name="active"
            title={t('schemes.offered')}
            subtitle={t('schemes.offeredHint')}
          />
        </RowGroup>
      )}
    </Page>
  );
}

export function SchemeFormScreen({route}: ScreenProps<'SchemeForm'>) {
  const {t} = useTranslation();
  const schemes = useStoreQuery(allSchemes);
  const schemeId = route.params?.schemeId;
  const title = t(schemeId ? 'schemes.edit' : 'schemes.add');
  return (
    <LoadedPage title={title} query={schemes}>
      {list => <SchemeForm title={title} scheme={list.find(({id}) => id === schemeId)} />}
    </LoadedPage>
  );
}
