import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {themedStyles} from '@/theme';
import {Icon, Inline, Pill, Tap, Text} from '@/ui';
import {StatusPill} from '../loan/StatusPill';
import {useLoanAhead} from '../loan/useLoan';
import {Portrait} from '../photos';
import type {CustomerCard} from './queries';

interface Props {
  customer: CustomerCard;
  onOpen(customerId: string): unknown;
  /** Makes each loan a button of its own. Without it, the whole row is one. */
  onOpenLoan?(loanId: string): unknown;
}

export const customerShape = ({open, loansShown}: CustomerCard) => Math.min(open.length, loansShown);

export const CustomerRow = memo(function AnyCustomer({customer, onOpen, onOpenLoan}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {money} = useFormat();
  const readAhead = useLoanAhead();
  const detailed = useCounter().isOn('customerDetails');
  const {id, fields, open, closedCount, loansShown} = customer;
  const phone = fields.phone || fields.contactPhone;
  const namesakeHint = detailed ? dotted([fields.relativeName, fields.place]) : '';
  const warned = detailed && fields.warning !== '';
  const others = dotted([
    open.length > loansShown && t('customers.moreOpen', {count: open.length - loansShown}),
    closedCount > 0 && t('customers.closed', {count: closedCount}),
  ]);
  const person = (
    <>
      <Portrait name={fields.name} photoKey={detailed ? fields.photoKey : null} />
      <View style={styles.grow}>
        <Text weight="semibold" numberOfLines={2}>
          {fields.name}
        </Text>
        <Text variant="small" color="muted">
          {phone || t('customers.noPhone')}
        </Text>
        {namesakeHint ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {namesakeHint}
          </Text>
        ) : null}
        {others ? (
          <Text variant="caption" color="muted">
            {others}
          </Text>
        ) : null}
        {(!phone || warned) && (
          <Inline wrap gap="xs">
            {!phone && <Pill tone="warning" label={t('customers.incomplete')} />}
            {warned && <Pill tone="danger" label={t('customers.warned')} />}
          </Inline>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </>
  );
  // Keyed by place, so that a recycled row keeps their views.
  const loans = open.slice(0, loansShown).map((loan, place) => {
    const facts = (
      <>
        <View style={styles.loanWords}>
          <Text variant="label" tabular>
            {loan.needsUpdate ? t('loans.row.needsUpdate') : money(loan.principal)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${loan.number} · ${loan.firstItem}`}
          </Text>
        </View>
        <StatusPill brief loan={loan} />
      </>
    );
    return onOpenLoan ? (
      <Tap key={place} onPressIn={() => readAhead(loan.id)} onPress={() => onOpenLoan(loan.id)} style={styles.loan}>
        {facts}
      </Tap>
    ) : (
      <View key={place} style={styles.loan}>
        {facts}
      </View>
    );
  });

  return onOpenLoan ? (
    <>
      <Tap onPress={() => onOpen(id)} style={styles.person}>
        {person}
      </Tap>
      {loans}
    </>
  ) : (
    <Tap onPress={() => onOpen(id)}>
      <View style={styles.person}>{person}</View>
      {loans}
    </Tap>
  );
});

const useStyles = themedStyles(({colors, space, radius}) => ({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  grow: {flex: 1},
  loanWords: {flexGrow: 1, flexBasis: '62%'},
  loan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: -space.xs,
    marginBottom: space.md,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
