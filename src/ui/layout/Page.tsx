import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, themedStyles} from '@/theme';
import {Button, type ButtonProps} from '../basics/Button';
import {present, type Optional} from '@/lib/present';
import {Fade, Gradient} from './Gradient';
import {KeyboardSafe} from './KeyboardSafe';
import {PageFoot} from './pageFoot';
import {PageHeader, type PageHeaderProps} from './PageHeader';
import {PageScroll} from './PageScroll';
import {useHasRoom} from './room';

export interface PageProps extends PageHeaderProps {
  children?: ReactNode;
  /** Stays in place below the header: a search box, chips, tabs or steps. With large text it scrolls away. */
  top?: ReactNode;
  /** The one main action, floating at the bottom right. */
  action?: Optional<ButtonProps>;
  secondAction?: Optional<ButtonProps>;
  /** False when the child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** The page returns to its top when this changes, as between a form's steps. */
  scrollKey?: string | number;
}

export function Page({children, top, action, secondAction, scroll = true, scrollKey, ...header}: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [actionsHeight, setActionsHeight] = useState(52);
  const actions = present<ButtonProps>([secondAction && {variant: 'secondary', ...secondAction}, action]);
  const bottom = insets.bottom + space.lg;
  const foot = bottom + (actions.length > 0 ? actionsHeight + space.lg : space.sm);
  const pinned = useHasRoom() || !scroll;
  const topView = top ? <View style={[styles.column, styles.top]}>{top}</View> : null;
  return (
    <View style={[styles.page, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      <KeyboardSafe>
        <PageHeader {...header} />
        {pinned && topView}
        <PageFoot.Provider value={foot}>
          {scroll ? (
            <PageScroll key={scrollKey} foot={foot}>
              {header.band && <Gradient style={styles.band} />}
              {!pinned && topView}
              <View style={[styles.column, styles.content]}>{children}</View>
            </PageScroll>
          ) : (
            <View style={[styles.column, styles.fill]}>{children}</View>
          )}
        </PageFoot.Provider>
        {actions.length > 0 && <Fade style={[styles.fade, {height: foot}]} />}
        {actions.length > 0 && (
          <View
            onLayout={event => setActionsHeight(event.nativeEvent.layout.height || actionsHeight)}
            style={[styles.column, styles.actions, {bottom}]}>
            {actions.map((button, index) => (
              <View key={actions.length - index} style={styles.floating}>
                <Button style={styles.pill} {...button} />
              </View>
            ))}
          </View>
        )}
      </KeyboardSafe>
    </View>
  );
}

const useStyles = themedStyles(({colors, size, shadow, radius}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: size.content, alignSelf: 'center'},
  top: {gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm},
  content: {gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs},
  band: {position: 'absolute', top: 0, left: 0, right: 0, height: 64},
  fade: {position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none'},
  actions: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  floating: {maxWidth: '100%', borderRadius: radius.pill, backgroundColor: colors.page, boxShadow: shadow.floating},
  pill: {minHeight: 52, borderRadius: radius.pill},
}));
