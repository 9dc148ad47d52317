import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {RowGroup} from '../layout/Card';
import {Inline, Stack} from '../layout/Stack';
import {Empty, LoadFailure, type EmptyProps} from './Empty';
import {IfSlow} from './IfSlow';

function LoadingRows({count = 4}: {count?: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({length: count}, (_, index) => (
          <Inline key={index} gap="md" style={styles.row}>
            <View style={styles.disc} />
            <Stack grow gap="sm">
              <View style={[styles.bar, styles.short]} />
              <View style={styles.bar} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </View>
  );
}

/** Holds the place of cards of those heights, so that nothing below them jumps. */
export function LoadingBlocks({heights}: {heights: number[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, {height}]} />
      ))}
    </View>
  );
}

export const LATE_ROWS = (
  <IfSlow>
    <LoadingRows />
  </IfSlow>
);

interface Props<Data> {
  query: {data: Data | undefined; isError: boolean; refetch(): unknown};
  /** Shown for null, and for an empty list. */
  empty?: EmptyProps;
  failure?: string;
  skeleton?: ReactNode;
  children(data: NonNullable<Data>): ReactNode;
}

export function Loaded<Data>({query, empty, failure, skeleton = LATE_ROWS, children}: Props<Data>) {
  const {data} = query;
  if (data === undefined) {
    return query.isError ? <LoadFailure message={failure} onRetry={query.refetch} /> : skeleton;
  }
  if (data === null || (empty && Array.isArray(data) && data.length === 0)) {
    return empty ? <Empty {...empty} /> : null;
  }
  return children(data);
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  row: {padding: space.lg},
  blocks: {gap: space.md},
  block: {borderRadius: radius.card, backgroundColor: colors.inset},
  disc: {width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.inset},
  bar: {width: '80%', height: 10, borderRadius: radius.pill, backgroundColor: colors.inset},
  short: {width: '50%'},
}));
