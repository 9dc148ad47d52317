import {useTranslation} from 'react-i18next';
import {categoriesOf} from '@/lib/categories';
import {useFormat} from '@/lib/useFormat';
import {FormPhoto} from '@/parts/photos';
import {useCounter} from '@/session/hooks';
import {AmountBox, Button, FormText, Pair, PickerBox} from '@/ui';
import type {ShownItem} from '../form/fillIn';
import {useFollowing, type LoanEntry} from '../form/useLoanEntry';
import {goodsIn} from '../form/values';
import {GoodsChoice, MetalFields} from './MetalFields';
import {SerialWarning} from './warnings';

interface Props {
  entry: LoanEntry;
  item: ShownItem;
  index: number;
  onDone(): void;
}

export function ItemFields({entry, item, index, onDone}: Props) {
  const {t} = useTranslation();
  const {weight, percent, money} = useFormat();
  const {settings, isOn} = useCounter();
  const {control, set, thenTo} = entry;
  const {valuation} = item;
  const at = `items.${index}` as const;
  const value = useFollowing(entry, `${at}.appraisedValue`, item.appraisedValue);
  const categories = [...new Set([...categoriesOf(settings), item.category])].filter(Boolean);
  const hasSerial = isOn('serials') && item.goods === 'other';
  const categoryNamesMetal = item.goods !== 'other' && item.goods === goodsIn(item.category);

  return (
    <>
      <FormText
        control={control}
        name={`${at}.description`}
        label={t('pledge.item.description')}
        autoFocus={item.description === ''}
        autoCapitalize="sentences"
        {...thenTo(hasSerial ? `${at}.brand` : `${at}.weightG`)}
      />
      <PickerBox
        label={t('pledge.item.category')}
        options={categories.map(name => ({value: name, label: name}))}
        value={item.category}
        onChange={category => {
          set(`${at}.category`, category);
          set(`${at}.goods`, goodsIn(category));
        }}
      />
      {isOn('valuation') && !categoryNamesMetal && <GoodsChoice entry={entry} item={item} index={index} />}
      {hasSerial && (
        <>
          <Pair>
            <FormText
              control={control}
              name={`${at}.brand`}
              label={t('pledge.item.brand')}
              optional
              {...thenTo(`${at}.model`)}
            />
            <FormText
              control={control}
              name={`${at}.model`}
              label={t('pledge.item.model')}
              optional
              {...thenTo(`${at}.serial`)}
            />
          </Pair>
          <FormText
            control={control}
            name={`${at}.serial`}
            label={t('pledge.item.serial')}
            optional
            autoCapitalize="characters"
            {...thenTo(`${at}.appraisedValue`)}
          />
          <SerialWarning serial={item.serial} />
        </>
      )}
      <MetalFields entry={entry} item={item} index={index} next={`${at}.appraisedValue`} />
      <AmountBox
        {...value}
        label={t('pledge.item.value')}
        hint={
          valuation
            ? `${weight(valuation.netG)} × ${percent(valuation.fineness / 100)} × ${money(valuation.ratePerGram)} = ${money(valuation.value)}`
            : undefined
        }
        enterKeyHint="next"
        onSubmitEditing={onDone}
      />
      {valuation && valuation.value !== entry.itemValues[index] && (
        <Button
          variant="tonal"
          label={t('pledge.item.useValue', {value: valuation.value})}
          onPress={() => set(`${at}.appraisedValue`, null)}
        />
      )}
      <FormPhoto control={control} name={`${at}.photoKey`} label={t('pledge.item.photo')} optional />
    </>
  );
}
