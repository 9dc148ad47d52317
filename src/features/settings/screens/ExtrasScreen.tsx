import {useTranslation} from 'react-i18next';
import {EXTRAS, type Extra} from '@core/records';
import {useAction, useCounter} from '@/session/hooks';
import {Page, RowGroup, Section, SwitchRow, Text} from '@/ui';
import {switchExtra} from '../actions';

const GROUPS = ['lending', 'goods', 'cash'] as const;
const GROUP_OF: Record<Extra, (typeof GROUPS)[number]> = {
  schemes: 'lending',
  valuation: 'lending',
  serials: 'lending',
  customerDetails: 'lending',
  packets: 'goods',
  holds: 'goods',
  auctions: 'goods',
  safeAudit: 'goods',
  cashDetails: 'cash',
  dayClose: 'cash',
  transfers: 'cash',
};

function ExtraSwitch({extra}: {extra: Extra}) {
  const {t} = useTranslation();
  const {isOn} = useCounter();
  const save = useAction(switchExtra);
  return (
    <SwitchRow
      title={t(`settings.extra.${extra}`)}
      subtitle={t(`settings.adds.${extra}`)}
      value={isOn(extra)}
      onChange={on => save.run({extra, on})}
    />
  );
}

export function ExtrasScreen() {
  const {t} = useTranslation();
  return (
    <Page title={t('settings.field.extras')}>
      <Text color="muted">{t('settings.extrasHint')}</Text>
      {GROUPS.map(group => (
        <Section key={group} title={t(`settings.group.${group}`)}>
          <RowGroup>
            {EXTRAS.filter(extra => GROUP_OF[extra] === group).map(extra => (
              <ExtraSwitch key={extra} extra={extra} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Page>
  );
}
