import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {goodsAreInShop, itemShares} from '@core/loans';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {ItemRow, PacketTiles, type LoanView} from '@/parts/loan';
import {space} from '@/theme';
import {BelowTheFold, Breakdown, IconButton, Pill, RowGroup, Section} from '@/ui';

const ITEMS_IN_SIGHT = 2;

export function PledgedItems({loan: {file, state, day, summary}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const routes = useRoutes();
  const shares = state.standing === 'open' ? itemShares(file, state, day) : [];
  const inTheShop = goodsAreInShop(state);
  const packet = inTheShop && <PacketTiles {...summary} />;
  return (
    <Section title={t('loans.items.title')}>
      <RowGroup>
        {file.items.map((item, place) => {
          const share = shares.find(one => one.item === item);
          const released = state.releasedItemIds.includes(item.id);
          const view = (
            <View key={item.id} role="group" aria-label={item.fields.description}>
              <ItemRow
                item={item}
                trailing={released && <Pill label={t('loans.status.released')} />}
                actions={
                  inTheShop &&
                  !released && (
                    <IconButton
                      icon="pencil-outline"
                      variant="plain"
                      color="muted"
                      label={t('events.item.correctNamed', {name: item.fields.description})}
                      onPress={() => routes.navigate('CorrectItem', {loanId: summary.id, itemId: item.id})}
                    />
                  )
                }
              />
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
          return place < ITEMS_IN_SIGHT ? view : <BelowTheFold key={item.id}>{view}</BelowTheFold>;
        })}
      </RowGroup>
      {file.items.length < ITEMS_IN_SIGHT ? packet : <BelowTheFold>{packet}</BelowTheFold>}
    </Section>
  );
}

const styles = StyleSheet.create({shares: {paddingHorizontal: space.lg, paddingBottom: space.md}});
