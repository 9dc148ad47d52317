import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import {idTypeName} from '@/lib/idTypes';
import {maskId} from '@/lib/maskId';
import {Photo} from '@/parts/photos';
import {useAction} from '@/session/hooks';
import {Breakdown, Button, Card, Inline, Section, Text} from '@/ui';
import {revealId} from '../actions';

type Customer = ShopRecord<'customer'>;

export const hasId = ({fields}: Customer) => fields.idNumber !== '' || fields.idPhotoKeys.length > 0;

/** Masked until someone who may see IDs asks, which goes on record. */
export function IdCard({customer, shown, onShow}: {customer: Customer; shown: boolean; onShow(shown: boolean): void}) {
  const {t} = useTranslation();
  const reveal = useAction(revealId, {onDone: () => onShow(true)});
  const {idType, idNumber, idPhotoKeys} = customer.fields;
  return (
    <Card>
      <Breakdown
        lines={[
          idType && {label: t('customers.idType'), value: idTypeName(t, idType)},
          idNumber && {label: t('customers.idNumber'), value: shown ? idNumber : maskId(idNumber)},
          !shown && idPhotoKeys.length > 0 && {label: t('customers.idPhotos'), value: String(idPhotoKeys.length)},
        ]}
      />
      {shown && idPhotoKeys.length > 0 && (
        <Inline wrap>
          {idPhotoKeys.map((key, index) => (
            <Photo key={key} photoKey={key} label={`${t('customers.idPhotos')} ${index + 1}`} size={88} />
          ))}
        </Inline>
      )}
      <Inline gap="md">
        <Inline grow>
          <Text variant="caption" color="muted">
            {t('customers.showIdHint')}
          </Text>
        </Inline>
        <Button
          variant="tonal"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'customers.hideId' : 'customers.showId')}
          busy={reveal.busy}
          onPress={() => (shown ? onShow(false) : reveal.run({customerId: customer.id}))}
        />
      </Inline>
    </Card>
  );
}

export function IdProof({customer, onAdd}: {customer: Customer; onAdd(): void}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Section title={t('customers.idProof')} action={!hasId(customer) && {label: t('customers.addId'), onPress: onAdd}}>
      {hasId(customer) ? (
        <IdCard customer={customer} shown={shown} onShow={setShown} />
      ) : (
        <Card>
          <Text color="muted">{t('customers.noId')}</Text>
        </Card>
      )}
    </Section>
  );
}
