import {useState, type ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@core/records';
import {mostToLend} from '@core/valuation';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {Breakdown, Card, Confirmation, Page, Row, RowGroup, Section, type PageProps} from '@/ui';
import type {LoanEntry} from '../form/useLoanEntry';
import {blankItem} from '../form/values';
import {ItemFields} from './ItemFields';

const TYPED = [
  'description',
  'brand',
  'model',
  'serial',
  'weightG',
  'stoneWeightG',
  'purity',
  'appraisedValue',
] as const;

/** One item is open at a time, and the rest are rows, so that thirty items stay as quick as one. */
export function ItemsStep({frame, entry, children}: {frame: PageProps; entry: LoanEntry; children: ReactNode}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {settings, isOn} = useCounter();
  const {form, set, itemValues, totalValue} = entry;
  const {items, openItem} = entry.shown;
  const {fields, append, remove} = useFieldArray({control: entry.control, name: 'items'});
  const [removing, setRemoving] = useState(false);
  const item = items[openItem];
  const titleOf = (index: number) => t('pledge.item.title', {number: index + 1});

  async function ifAllComplete(goOn: () => void) {
    if (!(await form.trigger('items'))) {
      const wrong = Math.max(
        0,
        items.findIndex((_, index) => form.getFieldState(`items.${index}`).invalid),
      );
      const first = TYPED.map(name => `items.${wrong}.${name}` as const).find(name => form.getFieldState(name).invalid);
      set('openItem', wrong);
      if (first && wrong === openItem) {
        form.setFocus(first);
      }
    } else if (form.getValues('items').length === items.length) {
      goOn();
    }
  }
  const toTerms = () => ifAllComplete(() => set('step', 'terms'));

  function addItem() {
    append(blankItem(item?.category), {shouldFocus: false});
    set('openItem', items.length);
  }

  function removeItem() {
    setRemoving(false);
    remove(openItem);
    set('openItem', Math.max(0, openItem - 1));
  }

  const rows = items.map(({description, category}, index) => (
    <Row
      key={fields[index]?.id ?? index}
      title={description || titleOf(index)}
      subtitle={category}
      value={money(itemValues[index] ?? 0)}
      onPress={() => set('openItem', index)}
    />
  ));

  return (
    <Page
      {...frame}
      scrollKey={openItem}
      action={{label: t('common.next'), icon: 'arrow-right', onPress: toTerms}}
      secondAction={
        items.length < LIMITS.itemsPerLoan && {
          label: t('pledge.item.add'),
          icon: 'plus',
          onPress: () => ifAllComplete(addItem),
        }
      }>
      {children}
      {item && (
        <Section
          key={fields[openItem]?.id}
          title={titleOf(openItem)}
          action={
            items.length > 1 && {
              label: t('common.remove'),
              onPress: item.description ? () => setRemoving(true) : removeItem,
            }
          }>
          <ItemFields entry={entry} item={item} index={openItem} onDone={toTerms} />
        </Section>
      )}
      {items.length > 1 && (
        <Section title={t('pledge.item.others')}>
          <RowGroup>{rows.filter((_, index) => index !== openItem)}</RowGroup>
        </Section>
      )}
      <Card inset>
        <Breakdown
          lines={[
            {label: t('pledge.item.total', {count: items.length}), value: money(totalValue)},
            isOn('valuation') && {
              label: t('pledge.mostToLend', {pct: settings.loanToValuePct}),
              value: money(mostToLend(totalValue, settings.loanToValuePct)),
            },
          ]}
        />
      </Card>
      <Confirmation
        danger
        open={removing}
        title={t('pledge.item.remove', {name: item?.description})}
        confirmLabel={t('pledge.item.confirmRemove')}
        onConfirm={removeItem}
        onClose={() => setRemoving(false)}
      />
    </Page>
  );
}
