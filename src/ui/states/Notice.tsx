import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles, useTheme} from '@/theme';
import {Button, type ButtonProps} from '../basics/Button';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Inline} from '../layout/Stack';
import {present, type Optional} from '@/lib/present';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: Optional<ButtonProps>[];
}

export function Notice({tone = 'info', icon = ICONS[tone], title, message, actions = []}: Props) {
  const styles = useStyles();
  const {tint} = useTheme();
  const buttons = present(actions);
  return (
    <View style={[styles.notice, {backgroundColor: tint(tone)}]}>
      <Inline align="flex-start">
        <Icon name={icon} color={tone} />
        <View style={styles.words}>
          {title ? (
            <Text weight="semibold" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </View>
      </Inline>
      {buttons.length > 0 && (
        <Inline wrap justify="flex-end">
          {buttons.map(button => (
            <Button key={button.label} variant="secondary" {...button} />
          ))}
        </Inline>
      )}
    </View>
  );
}

/** Takes what `useKeptForm` gives. */
export function DraftNotice({restored, startAfresh}: {restored: boolean; startAfresh(): void}) {
  const {t} = useTranslation();
  return (
    restored && (
      <Notice
        icon="history"
        message={t('common.draftRestored')}
        actions={[{label: t('common.startAfresh'), onPress: startAfresh}]}
      />
    )
  );
}

const useStyles = themedStyles(({space, radius}) => ({
  notice: {gap: space.sm, padding: space.md, borderRadius: radius.card},
  words: {flex: 1, gap: 2},
}));
