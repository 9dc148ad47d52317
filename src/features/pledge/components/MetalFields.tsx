import {useTranslation} from 'react-i18next';
import {parsePurity, USUAL_PURITIES} from '@core/valuation';
import {useRoutes} from '@/navigation/routes';
import {useCounter} from '@/session/hooks';
import {ChoiceBox, FilterChips, FormDecimal, FormText, Notice, Pair, Stack} from '@/ui';
import type {ShownItem} from '../form/fillIn';
import type {FieldName, LoanEntry} from '../form/useLoanEntry';

const GOODS = ['gold', 'silver', 'other'] as const;

interface Props {
  entry: LoanEntry;
  item: ShownItem;
  index: number;
  /** Where the keyboard's Next goes after these fields. */
  next: FieldName;
}

function RateNotice({entry: {offer}, metal}: {entry: LoanEntry; metal: 'gold' | 'silver'}) {
  const {t} = useTranslation();
  const {may} = useCounter();
  const navigation = useRoutes();
  const setOn = offer.metalRate?.[metal] ? offer.metalRate.date : null;
  return (
    (setOn === null || setOn < offer.today) && (
      <Notice
        tone="warning"
        message={setOn ? t('pledge.item.oldRate', {day: setOn}) : t('pledge.item.noRate')}
        actions={[
          may('manageSettings') && {label: t('pledge.item.setRate'), onPress: () => navigation.navigate('MetalRates')},
        ]}
      />
    )
  );
}

export function GoodsChoice({entry, item, index}: Omit<Props, 'next'>) {
  const {t} = useTranslation();
  return (
    <ChoiceBox
      label={t('pledge.item.goods')}
      options={GOODS.map(value => ({value, label: t(`pledge.category.${value}`)}))}
      value={item.goods}
      onChange={goods => entry.set(`items.${index}.goods`, goods)}
    />
  );
}

/** Weight and purity. Where they give the value, the stones and the usual grades too. */
export function MetalFields({entry, item, index, next}: Props) {
  const {t} = useTranslation();
  const {control, thenTo} = entry;
  const at = `items.${index}` as const;
  const grams = {control, suffix: t('pledge.item.grams')};
  const purity = (
    <FormText
      control={control}
      name={`${at}.purity`}
      label={t('pledge.item.purity')}
      optional={!item.byWeight}
      autoCapitalize="characters"
      {...thenTo(next)}
    />
  );
  if (!item.byWeight || item.goods === 'other') {
    return (
      <Pair>
        <FormDecimal
          {...grams}
          name={`${at}.weightG`}
          label={t('pledge.item.weight')}
          optional
          {...thenTo(`${at}.purity`)}
        />
        {purity}
      </Pair>
    );
  }

  const grades: readonly string[] = USUAL_PURITIES[item.goods];
  return (
    <>
      <Pair>
        <FormDecimal
          {...grams}
          name={`${at}.weightG`}
          label={t('pledge.item.grossWeight')}
          {...thenTo(`${at}.stoneWeightG`)}
        />
        <FormDecimal
          {...grams}
          name={`${at}.stoneWeightG`}
          label={t('pledge.item.stones')}
          optional
          {...thenTo(`${at}.purity`)}
        />
      </Pair>
      <Stack gap="xs">
        {purity}
        <FilterChips
          label={t('pledge.item.grades')}
          options={grades.map(value => ({value, label: value}))}
          value={grades.find(grade => parsePurity(grade).value === parsePurity(item.purity).value) ?? null}
          onChange={grade => {
            entry.set(`${at}.purity`, grade);
            entry.form.clearErrors(`${at}.appraisedValue`);
          }}
        />
      </Stack>
      <RateNotice entry={entry} metal={item.goods} />
    </>
  );
}
