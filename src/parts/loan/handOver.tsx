import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import {FormText, RowGroup, Section} from '@/ui';
import {ItemRow} from './ItemRow';
import {PacketTiles} from './PacketTiles';
import type {LoanView} from './useLoan';

/** The goods that are about to leave the shop, and where to find them. */
export function LeavingGoods({title, loan, items}: {title: string; loan: LoanView; items: ShopRecord<'item'>[]}) {
  return (
    <Section title={title}>
      <PacketTiles {...loan.summary} />
      <RowGroup>
        {items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CollectedByField<Values extends {collectedBy: string}, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const {t} = useTranslation();
  return (
    <FormText
      control={control}
      name={'collectedBy' as FieldPath<Values>}
      optional
      autoCapitalize="words"
      label={t('loans.release.collectedBy')}
      hint={t('loans.release.collectedByHint')}
    />
  );
}
