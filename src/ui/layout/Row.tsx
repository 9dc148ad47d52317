import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles, type ColorName} from '@/theme';
import {Icon, type IconName} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {ROOM_FOR_TWO, useRoom} from './room';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or a thumbnail, in the icon's place. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** A pill or the like, at the right, below any value. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the part that can be tapped. */
  actions?: ReactNode;
  color?: ColorName;
  onPress?(): unknown;
  onPressIn?(): unknown;
  /** By default a row that can be tapped has one, unless it has `trailing` or `actions`. */
  chevron?: boolean;
  disabled?: boolean;
}

const LETTER_WIDTH = 8.4;

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueColor,
  trailing,
  actions,
  color,
  onPress,
  onPressIn,
  chevron = Boolean(onPress && !trailing && !actions),
  disabled,
}: RowProps) {
  const styles = useStyles();
  const room = useRoom();
  const cramped = room < ROOM_FOR_TWO;
  // A long value goes below the words, where it need not break. With large text, so does whatever would squeeze them.
  const below =
    (value?.length ?? 0) * LETTER_WIDTH > room * (leading || icon ? 0.33 : 0.42) || (cramped && Boolean(subtitle));
  // A value alone shares the title's line, which leaves the subtitle the whole width.
  const byTitle = !below && Boolean(value && subtitle) && !trailing && !chevron;
  const heading = (
    <Text weight={subtitle ? 'semibold' : 'medium'} color={color} numberOfLines={4} style={byTitle && styles.words}>
      {title}
    </Text>
  );
  const end =
    value || trailing ? (
      <View style={below ? styles.below : styles[byTitle ? 'titleLine' : 'end']}>
        {byTitle && heading}
        {value ? (
          <Text weight="semibold" color={valueColor} align={below ? 'left' : 'right'} tabular style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    ) : null;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={color} />)}
      <View style={styles.words}>
        {byTitle ? end : heading}
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {below && end}
      </View>
      {!below && !byTitle && end}
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  const look = actions ? [styles.row, styles.words, cramped && styles.wideRow] : styles.row;
  const main = onPress ? (
    <Tap onPress={onPress} onPressIn={onPressIn} disabled={disabled} style={look}>
      {content}
    </Tap>
  ) : (
    <View style={look}>{content}</View>
  );
  return actions ? (
    <View style={cramped ? [styles.line, styles.wrapping] : styles.line}>
      {main}
      <View style={styles.actions}>{actions}</View>
    </View>
  ) : (
    main
  );
}

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({value, onChange, disabled, ...row}: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Tap
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <Row {...row} actions={track} />
    </Tap>
  );
}

interface CheckRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'value' | 'trailing' | 'disabled'> {
  checked: boolean;
  /** One of several, of which only one can be chosen. */
  single?: boolean;
  onChange(checked: boolean): unknown;
}

export function CheckRow({checked, single, onChange, disabled, ...row}: CheckRowProps) {
  const [on, off]: [IconName, IconName] = single
    ? ['radiobox-marked', 'radiobox-blank']
    : ['checkbox-marked', 'checkbox-blank-outline'];
  return (
    <Tap
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}>
      <Row {...row} leading={<Icon name={checked ? on : off} size={24} color={checked ? 'accent' : 'muted'} />} />
    </Tap>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  line: {flexDirection: 'row', alignItems: 'center'},
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A button with a label drops to a line of its own.
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideRow: {flexBasis: '68%'},
  words: {flex: 1, minWidth: 0},
  titleLine: {flexDirection: 'row', gap: space.md},
  end: {maxWidth: '55%', alignItems: 'flex-end', gap: 2},
  below: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginTop: 2},
  value: {maxWidth: '100%'},
  actions: {flexDirection: 'row', alignItems: 'center', marginLeft: -space.sm, paddingRight: space.sm},
  track: {
    width: 46,
    height: 28,
    marginLeft: space.xs,
    marginRight: space.sm,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOn: {backgroundColor: colors.accent, alignItems: 'flex-end'},
  thumb: {width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.muted},
  thumbOn: {backgroundColor: colors.onAccent},
}));
