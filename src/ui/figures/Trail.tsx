import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles, useTheme, type Tone} from '@/theme';
import {Icon} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';

export interface TrailEntry {
  id: string;
  title: string;
  detail?: string;
  value?: string;
  tone?: Tone;
  /** For an entry that was undone. */
  struck?: boolean;
  extra?: ReactNode;
  /** A button of its own, beside the part that can be tapped. */
  action?: ReactNode;
  onPress?(): unknown;
}

export function TrailStop({
  title,
  detail,
  value,
  tone = 'accent',
  struck,
  extra,
  action,
  onPress,
  last,
}: Omit<TrailEntry, 'id'> & {last?: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const ink = struck ? 'muted' : 'text';
  const content = (
    <>
      <View style={styles.track}>
        <View style={[styles.dot, {backgroundColor: colors[struck ? 'muted' : tone]}]} />
        {!last && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <View style={styles.heading}>
          <Text weight="semibold" color={ink} style={[styles.whole, struck && styles.struck]}>
            {title}
          </Text>
          {value ? (
            <Text weight="semibold" color={ink} tabular style={[styles.whole, struck && styles.struck]}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {extra}
      </View>
      {onPress && !action && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.stop}>
          {content}
        </Tap>
      ) : (
        <View style={styles.stop}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export function Trail({entries}: {entries: TrailEntry[]}) {
  return (
    <View>
      {entries.map((entry, index) => (
        <TrailStop key={entry.id} last={index === entries.length - 1} {...entry} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, size, radius}) => ({
  line: {flexDirection: 'row', alignItems: 'flex-start'},
  action: {marginTop: -space.md, marginRight: -space.md},
  stop: {flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  track: {alignSelf: 'stretch', alignItems: 'center', gap: space.xs, paddingTop: 6, paddingRight: space.xs},
  dot: {width: 10, height: 10, borderRadius: radius.pill},
  thread: {flex: 1, width: 2, backgroundColor: colors.border},
  words: {flex: 1, alignItems: 'stretch'},
  heading: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm},
  whole: {maxWidth: '100%'},
  spaced: {paddingBottom: space.lg},
  struck: {textDecorationLine: 'line-through'},
}));
