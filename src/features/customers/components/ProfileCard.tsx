import {useTranslation} from 'react-i18next';
import {phoneKey} from '@core/phone';
import {useFormat} from '@/lib/useFormat';
import {useContact} from '@/parts/customer';
import {Photo} from '@/parts/photos';
import {useCounter} from '@/session/hooks';
import {Avatar, Card, Chip, Inline, Rule, Stack, Text} from '@/ui';
import type {CustomerProfile} from '../queries';

const TOTALS = ['borrowed', 'repaid', 'interestPaid'] as const;

export function ProfileCard({customer: {fields}, totals}: CustomerProfile) {
  const {t} = useTranslation();
  const format = useFormat();
  const {settings, isOn} = useCounter();
  const phone = fields.phone || fields.contactPhone;
  const contact = useContact(phoneKey(phone, settings.country));
  return (
    <Card>
      <Inline gap="md">
        {isOn('customerDetails') && fields.photoKey ? (
          <Photo photoKey={fields.photoKey} label={fields.name} size={64} />
        ) : (
          <Avatar name={fields.name} size={64} />
        )}
        <Stack grow gap="xs">
          <Text role="heading" variant={fields.name.length > 40 ? 'label' : 'title'}>
            {fields.name}
          </Text>
          {fields.createdOn && (
            <Text variant="small" color="muted">
              {t('customers.since', {month: format.month(fields.createdOn)})}
            </Text>
          )}
        </Stack>
      </Inline>
      {phone !== '' && (
        <Inline wrap>
          <Chip icon="phone-outline" label={t('customers.call')} onPress={contact.call} />
          <Chip icon="message-text-outline" label={t('customers.sms')} onPress={() => contact.sms('')} />
          <Chip icon="whatsapp" label={t('customers.whatsApp')} onPress={() => contact.whatsApp('')} />
        </Inline>
      )}
      <Rule />
      <Inline wrap justify="space-between" align="flex-start">
        {TOTALS.map(name => (
          <Stack key={name} gap="xs">
            <Text variant="caption" color="muted">
              {t(`customers.${name}`)}
            </Text>
            <Text weight="bold" tabular>
              {format.money(totals[name])}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
