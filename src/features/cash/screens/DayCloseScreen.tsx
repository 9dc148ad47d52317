import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {denominationsOf} from '@core/denominations';
import {dayName, differenceOf} from '@/lib/cashWords';
import {useFormat} from '@/lib/useFormat';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {PastDayNotice} from '@/parts/cash';
import {useKeptForm} from '@/parts/useKeptForm';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {ledgerDay, type LedgerDay} from '@/store';
import {Breakdown, Card, DraftNotice, FormAmount, FormText, LoadedPage, Page, Section, Stack, toast} from '@/ui';
import {closeDay, countedIn} from '../actions';
import {PieceRow} from '../components/PieceRow';
import {countForm, countSoFar, startingCount} from '../countForm';

function CountForm({figures: {day, closing, close}}: {figures: LedgerDay}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {shift, settings, today} = useCounter();
  const form = useForm({
    resolver: zodResolver(countForm),
    defaultValues: startingCount(denominationsOf(settings), format.grouping, close?.fields),
  });
  const {control} = form;
  const draft = useKeptForm(form, `dayClose.${shift.branchId}${day}`);
  const save = useAction(closeDay, {
    form,
    onDone() {
      draft.forget();
      toast.success(t('cash.close.closed'));
      routes.popTo('DaySummary', {day});
    },
  });
  const submit = form.handleSubmit(count => save.run({...count, date: day}));

  const [pieces, loose] = useWatch({control, name: ['pieces', 'loose']});
  const soFar = countSoFar({pieces, loose});
  const counted = countedIn(soFar);
  const difference = differenceOf(t, counted, closing);
  const begun = counted > 0 || form.formState.isSubmitted;
  return (
    <Page
      title={t('cash.close.title')}
      subtitle={dayName(t, format, day, today)}
      top={
        <Card inset>
          <Breakdown
            lines={[
              {label: t('cash.close.ledger'), value: format.money(closing)},
              begun
                ? {label: t('cash.difference.label'), value: difference.label, color: difference.tone}
                : {label: t('cash.difference.label'), value: t('cash.close.notCounted'), color: 'muted'},
            ]}
          />
        </Card>
      }
      action={{
        label: begun ? t('cash.close.with', {amount: counted}) : t('cash.close.title'),
        busy: save.busy,
        onPress: submit,
      }}>
      <DraftNotice {...draft} />
      <PastDayNotice day={day} />
      <Section title={t('cash.close.pieces')}>
        <Card>
          <Stack gap="sm">
            {soFar.pieces.map((piece, index) => (
              <PieceRow
                key={piece.value}
                control={control}
                index={index}
                {...piece}
                onNext={() => form.setFocus(index + 1 < pieces.length ? `pieces.${index + 1}.count` : 'loose')}
              />
            ))}
          </Stack>
        </Card>
      </Section>
      <FormAmount
        control={control}
        name="loose"
        optional
        label={t('cash.close.loose')}
        hint={t('cash.close.looseHint')}
      />
      <FormText
        control={control}
        name="reason"
        optional={counted === closing}
        label={t('common.reason')}
        hint={t('cash.close.nextDay')}
      />
    </Page>
  );
}

export function DayCloseScreen({route}: ScreenProps<'DayClose'>) {
  const {t} = useTranslation();
  const {branch} = useCounter();
  const day = useStoreQuery(ledgerDay, branch.id, route.params.day);
  return (
    <LoadedPage title={t('cash.close.title')} query={day}>
      {figures => <CountForm key={figures.close?.id} figures={figures} />}
    </LoadedPage>
  );
}
