import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useContext, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {PageFoot} from '../layout/pageFoot';
import {Section} from '../layout/Section';
import {Empty, LoadFailure, type EmptyProps} from './Empty';
import {LATE_ROWS} from './Loaded';
import {ListCell} from './ListCell';
import {useSettled} from './useSettled';

interface Props<Item> {
  /** A React Query result: pages of rows, or one list. */
  query: {
    data: {pages: readonly (readonly Item[])[]} | readonly Item[] | undefined;
    isError: boolean;
    refetch(): unknown;
    hasNextPage?: boolean;
    fetchNextPage?(options: {cancelRefetch: boolean}): unknown;
  };
  keyOf(item: Item): string;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow(item: Item): ReactNode;
  /** Rows of one shape are about as tall, so the list knows how many fill the screen and which views to reuse. */
  shapeOf?(item: Item): string | number;
  /** Neighbours with one title stand under one heading. */
  sectionOf?(item: Item): {title: string; note?: string};
  /** `cards` gives each row a card, `spaced` is for rows that draw their own, and `bare` for a trail. */
  look?: 'grouped' | 'cards' | 'spaced' | 'bare';
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyProps | false;
  /** The list returns to its top when this changes, as for a new search or filter. */
  scrollKey?: string;
}

const DRAWN_AHEAD = 900;
const SCREENS_READ_AHEAD = 4;
const NO_ANCHOR = {disabled: true};

export function PagedList<Item>({
  query,
  keyOf,
  renderRow,
  shapeOf,
  sectionOf,
  look = 'grouped',
  header,
  footer,
  empty,
  scrollKey,
}: Props<Item>) {
  const styles = useStyles();
  const foot = useContext(PageFoot);
  // In a browser a covered screen has no size, and a list that measures rows of no height never settles.
  const [sized, setSized] = useState(true);
  const {data, isError, hasNextPage} = query;
  const items = useMemo(() => (data && 'pages' in data ? data.pages.flat() : (data ?? [])), [data]);
  const list = useRef<FlashListRef<Item>>(null);
  const firstInSight = useRef(0);
  const [resumeAt, setResumeAt] = useState(0);
  function onSize(width: number) {
    setSized(width > 0);
    if (width === 0) {
      setResumeAt(firstInSight.current);
    }
  }
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [scrollKey]);

  const {settled, settle} = useSettled(items.length > 0, scrollKey);
  const readOn = () => hasNextPage && query.fetchNextPage?.({cancelRefetch: false});
  const onSettled = useEffectEvent(readOn);
  useEffect(() => {
    if (settled) {
      onSettled();
    }
  }, [settled]);

  function renderItem({item, index}: {item: Item; index: number}) {
    const section = sectionOf?.(item);
    const endsAt = (neighbour: Item | undefined) =>
      neighbour === undefined || sectionOf?.(neighbour).title !== section?.title;
    const first = endsAt(items[index - 1]);
    const edges = look === 'grouped' && [first && styles.first, endsAt(items[index + 1]) && styles.last];
    return (
      <>
        {first && section && (
          <View style={styles.heading}>
            <Section {...section} />
          </View>
        )}
        <View style={[styles[look], edges]}>{renderRow(item)}</View>
      </>
    );
  }

  return (
    <View style={styles.fill} onLayout={event => onSize(event.nativeEvent.layout.width)}>
      {sized && (
        <FlashList
          ref={list}
          data={items}
          keyExtractor={keyOf}
          getItemType={shapeOf}
          renderItem={renderItem}
          CellRendererComponent={ListCell}
          drawDistance={settled ? DRAWN_AHEAD : 0}
          initialScrollIndex={resumeAt > 0 && resumeAt < items.length ? resumeAt : undefined}
          onScroll={({nativeEvent}) => {
            settle();
            // A list that has just been covered reports that it is at its top.
            if (nativeEvent.layoutMeasurement.height > 0) {
              firstInSight.current = list.current?.getFirstVisibleIndex() ?? 0;
            }
          }}
          maintainVisibleContentPosition={NO_ANCHOR}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.gutter}
          onEndReachedThreshold={settled ? SCREENS_READ_AHEAD : 0}
          onEndReached={readOn}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={
            <View style={[styles.footer, {paddingBottom: foot}]}>
              {isError && <LoadFailure onRetry={query.refetch} />}
              {!isError && items.length === 0 && (data ? empty && <Empty {...empty} /> : LATE_ROWS)}
              {footer}
            </View>
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  fill: {flex: 1},
  gutter: {paddingHorizontal: space.lg},
  header: {gap: space.lg, paddingTop: space.xs, paddingBottom: space.md},
  footer: {gap: space.lg},
  heading: {paddingBottom: space.sm},
  grouped: {backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderTopWidth: 0},
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {marginBottom: space.md, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  cards: {
    marginBottom: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  spaced: {paddingBottom: space.md},
  bare: {},
}));
