import {useTranslation} from 'react-i18next';
import {GRANTABLE, type Fields} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import {Breakdown, Card, Section, Text, type Line} from '@/ui';

export function Rights({role, permissions, lendingLimit}: Fields<'staff'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const limit = {
    label: t('staff.limit'),
    value: lendingLimit === null ? t('staff.noLimit') : format.money(lendingLimit),
  };
  const rights = GRANTABLE.map((right): Line => ({
    label: t(`staff.right.${right}`),
    value: t(permissions[right] ? 'staff.allowed' : 'staff.notAllowed'),
    color: permissions[right] ? 'success' : 'warning',
  }));
  return (
    <Section title={t('staff.permissions')}>
      <Card>
        {role === 'owner' ? (
          <Text color="muted">{t('staff.ownerRights')}</Text>
        ) : (
          <Breakdown lines={[limit, ...rights]} />
        )}
      </Card>
    </Section>
  );
}
