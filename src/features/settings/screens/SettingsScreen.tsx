import {useTranslation} from 'react-i18next';
import {EXTRAS} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {OwnerDeviceNotice, useMayManage} from '@/parts/ownerDevice';
import {useCounter} from '@/session/hooks';
import {Notice, Page, Row, RowGroup, Section} from '@/ui';
import {Account} from '../components/Account';
import {ListRow} from '../components/ListRow';
import {SettingRows} from '../components/SettingRows';
import {ThisPhone} from '../components/ThisPhone';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {may, isOn} = useCounter();
  const mayManage = useMayManage('manageSettings');
  const mayMove = useMayManage('moveData');
  const mayPair = useMayManage('manageDevices');

  return (
    <Page root title={t('navigation.settings')}>
      {/* Whatever this person can change comes first. */}
      {!mayManage && <ThisPhone />}
      {may('manageSettings') ? <OwnerDeviceNotice /> : <Notice icon="lock-outline" message={t('settings.ownerOnly')} />}
      <RowGroup>
        {mayManage && (
          <Row
            icon="puzzle-outline"
            title={t('settings.field.extras')}
            subtitle={t('settings.extrasOn', {on: EXTRAS.filter(isOn).length, total: EXTRAS.length})}
            onPress={() => navigation.navigate('Extras')}
          />
        )}
        {mayPair && (
          <Row
            icon="cellphone-link"
            title={t('devices.title')}
            subtitle={t('devices.hint')}
            onPress={() => navigation.navigate('Devices')}
          />
        )}
        {may('oversee') && (
          <Row
            icon="history"
            title={t('activity.title')}
            subtitle={t('activity.hint')}
            onPress={() => navigation.navigate('Activity')}
          />
        )}
      </RowGroup>
      <Section title={t('navigation.loans')}>
        <SettingRows names={['defaultRatePct', 'defaultTermMonths', 'graceDays', 'reminderLeadDays']}>
          <ListRow name="categories" />
          {mayManage && isOn('schemes') && (
            <Row title={t('schemes.title')} onPress={() => navigation.navigate('Schemes')} />
          )}
          {mayManage && isOn('valuation') && (
            <Row title={t('schemes.metal.title')} onPress={() => navigation.navigate('MetalRates')} />
          )}
        </SettingRows>
      </Section>
      <Section title={t('settings.group.shop')}>
        <SettingRows names={['name', 'receiptHeader', 'country']}>
          {mayManage && <Row title={t('paper.ticket')} onPress={() => navigation.navigate('TicketSettings')} />}
          {mayManage && <Row title={t('paper.wording.title')} onPress={() => navigation.navigate('Wording')} />}
        </SettingRows>
      </Section>
      <Section title={t('settings.group.money')}>
        <SettingRows names={['currency', 'grouping', 'cashLimit', 'financialYearStartMonth']}>
          {isOn('cashDetails') && <ListRow name="expenseHeads" />}
          {isOn('dayClose') && <ListRow name="denominations" />}
        </SettingRows>
      </Section>
      {isOn('auctions') && (
        <Section title={t('settings.extra.auctions')}>
          <SettingRows names={['noticeDays', 'surplusTo']} />
        </Section>
      )}
      {mayMove && (
        <Section title={t('moving.group')}>
          <RowGroup>
            <Row
              icon="tray-arrow-down"
              title={t('moving.import.title')}
              subtitle={t('moving.import.hint')}
              onPress={() => navigation.navigate('Import')}
            />
            <Row
              icon="tray-arrow-up"
              title={t('moving.export.title')}
              subtitle={t('moving.export.hint')}
              onPress={() => navigation.navigate('Export')}
            />
          </RowGroup>
        </Section>
      )}
      {mayManage && <ThisPhone />}
      <Account />
    </Page>
  );
}
