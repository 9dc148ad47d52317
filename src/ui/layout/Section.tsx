import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '@/theme';
import {Button, type ButtonProps} from '../basics/Button';
import {Text} from '../basics/Text';
import {Inline, Stack} from './Stack';

interface Props {
  title: string;
  /** A figure or a word at the heading's right. */
  note?: string;
  action?: ButtonProps | false;
  children?: ReactNode;
}

export function Section({title, note, action, children}: Props) {
  return (
    <Stack gap="sm">
      <Inline wrap style={styles.heading}>
        <Text role="heading" variant="caption" weight="semibold" color="muted" style={styles.title}>
          {title}
        </Text>
        {note ? (
          <Text variant="label" color="muted" tabular>
            {note}
          </Text>
        ) : null}
        {action && <Button variant="plain" style={styles.action} {...action} />}
      </Inline>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: space.xs, rowGap: 0},
  title: {flexGrow: 1, flexBasis: '45%', textTransform: 'uppercase'},
  action: {marginVertical: -space.md, marginRight: -space.md},
});
