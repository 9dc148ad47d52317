import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {themedStyles} from '@/theme';
import {Icon, Inline, Pill, Tap, Text} from '@/ui';
import {StatusPill} from '../loan/StatusPill';
import {Portrait} from '../photos';
import type {CustomerCard} from './queries';

const LOANS_SHOWN = 3;

interface Props {
  customer: CustomerCard;
  onPress(): unknown;
  /** Makes each loan a button of its own. Without it, the whole row is one. */
  onOpenLoan?(loanId: string): unknown;
}

function OpenLoan({loan}: {loan: CustomerCard['open'][number]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {money} = useFormat();
  return (
    <Inline style={styles.loan}>
      <View style={styles.grow}>
        <Text variant="label" tabular>
          {loan.needsUpdate ? t('loans.row.needsUpdate') : money(loan.principal)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {`${loan.number} · ${loan.firstItem}`}
        </Text>
      </View>
      <StatusPill loan={loan} />
    </Inline>
  );
}

export function CustomerRow({customer, onPress, onOpenLoan}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const detailed = useCounter().isOn('customerDetails');
  const {fields, open, closedCount} = customer;
  const phone = fields.phone || fields.contactPhone;
  const namesakeHint = detailed ? dotted([fields.relativeName, fields.place]) : '';
  const others = dotted([
    open.length > LOANS_SHOWN && t('customers.moreOpen', {count: open.length - LOANS_SHOWN}),
    closedCount > 0 && t('customers.closed', {count: closedCount}),
  ]);
  const person = (
    <Inline gap="md">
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
        <Inline wrap gap="xs">
          {!phone && <Pill tone="warning" label={t('customers.incomplete')} />}
          {detailed && fields.warning !== '' && <Pill tone="danger" label={t('customers.warned')} />}
        </Inline>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Inline>
  );
  const shown = open.slice(0, LOANS_SHOWN);

  return onOpenLoan ? (
    <View>
      <Tap onPress={onPress} style={styles.row}>
        {person}
      </Tap>
      {shown.map(loan => (
        <Tap key={loan.id} onPress={() => onOpenLoan(loan.id)} style={styles.loanButton}>
          <OpenLoan loan={loan} />
        </Tap>
      ))}
    </View>
  ) : (
    <Tap onPress={onPress} style={styles.row}>
      {person}
      {shown.map(loan => (
        <OpenLoan key={loan.id} loan={loan} />
      ))}
    </Tap>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  row: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
  grow: {flex: 1},
  loanButton: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  loan: {padding: space.sm, paddingLeft: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border},
}));
