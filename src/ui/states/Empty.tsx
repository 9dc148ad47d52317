import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {Button, type ButtonProps} from '../basics/Button';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Card} from '../layout/Card';
import type {Optional} from '@/lib/present';

export interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The one next step. */
  action?: Optional<ButtonProps>;
  /** A quieter way to the same end. */
  secondAction?: Optional<ButtonProps>;
}

export function Empty({icon, title, message, action, secondAction}: EmptyProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.mark}>
        <Icon name={icon} size={26} color="accent" />
      </View>
      <View style={styles.words}>
        <Text variant="large" weight="semibold" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button variant="tonal" {...action} /> : null}
      {secondAction ? <Button variant="plain" {...secondAction} /> : null}
    </Card>
  );
}

export function LoadFailure({message, onRetry}: {message?: string; onRetry(): unknown}) {
  const {t} = useTranslation();
  return (
    <Empty
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={message ?? t('common.loadFailedHint')}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}

const useStyles = themedStyles(({space, radius, tint}) => ({
  card: {alignItems: 'center', paddingVertical: space.xl},
  mark: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tint('accent'),
  },
  words: {alignSelf: 'stretch', gap: space.xs},
}));
