import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {size} from '@/theme';
import {Row, useHasRoom, type RowProps} from '@/ui';
import {Photo} from '../photos';

/** A pledged item, with all that tells it from another. */
export function ItemRow({item: {fields}, ...row}: {item: ShopRecord<'item'>} & Pick<RowProps, 'trailing' | 'actions'>) {
  const {t} = useTranslation();
  const {weight} = useFormat();
  const roomy = useHasRoom();
  const marks = [
    fields.category,
    fields.weightG && weight(fields.weightG),
    fields.stoneWeightG && t('loans.items.stones', {weight: weight(fields.stoneWeightG)}),
    fields.purity,
    `${fields.brand} ${fields.model}`.trim(),
    fields.serial,
  ];
  const lines = [dotted(marks), t('loans.items.value', {amount: fields.appraisedValue})];
  return (
    <Row
      icon="tag-outline"
      leading={
        fields.photoKey && (
          <Photo photoKey={fields.photoKey} label={fields.description} size={roomy ? 64 : size.target} />
        )
      }
      title={fields.description}
      subtitle={lines.join('\n').trim()}
      {...row}
    />
  );
}
