import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {itemShares} from '@core/loans';
import {useFormat} from '@/lib/useFormat';
import {ItemRow, type LoanView} from '@/parts/loan';
import {space} from '@/theme';
import {Breakdown, Pill, RowGroup, Section} from '@/ui';
import {PacketTiles} from './PacketTiles';

export function PledgedItems({loan: {file, state, day, summary}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const shares = state.standing === 'open' ? itemShares(file, state, day) : [];
  const inTheShop = state.closedOn === null || state.standing === 'forfeited';
  return (
    <Section title={t('loans.items.title')}>
      <RowGroup>
        {file.items.map(item => {
          const share = shares.find(one => one.item === item);
          const released = state.releasedItemIds.includes(item.id);
          return (
            <View key={item.id} role="group" aria-label={item.fields.description}>
              <ItemRow item={item} trailing={released && <Pill label={t('loans.status.released')} />} />
              {share && (
                <View style={styles.shares}>
                  <Breakdown
                    lines={[
                      {label: t('loans.items.principalShare'), value: money(share.principal)},
                      {label: t('loans.items.interestShare'), value: money(share.interest)},
                    ]}
                  />
                </View>
              )}
            </View>
          );
        })}
      </RowGroup>
      {inTheShop && <PacketTiles {...summary} />}
    </Section>
  );
}

const styles = StyleSheet.create({shares: {paddingHorizontal: space.lg, paddingBottom: space.md}});
