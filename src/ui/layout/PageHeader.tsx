import {DrawerActions, NavigationContext} from '@react-navigation/native';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useInFront} from '@/lib/useInFront';
import {size, space, useTheme} from '@/theme';
import {IconButton, type IconButtonProps} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {ActionMenu, type MenuItem} from '../overlays/ActionMenu';
import {present, type Optional} from '@/lib/present';
import {Gradient} from './Gradient';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A place that the side menu leads to: a large title and the menu button, in place of back. */
  root?: boolean;
  /** Stands in the title's place, as a search box does. */
  titleView?: ReactNode;
  buttons?: Optional<IconButtonProps>[];
  /** The rarer actions, under ⋯. */
  menu?: Optional<MenuItem>[];
  /** A band of the accent's colours behind the header and the first card. */
  band?: boolean;
  onBack?(): unknown;
}

function StatusBarOnBand() {
  const {dark} = useTheme();
  return useInFront() && <StatusBar barStyle={dark ? 'dark-content' : 'light-content'} />;
}

export function PageHeader({title, subtitle, root, titleView, buttons = [], menu = [], band, onBack}: PageHeaderProps) {
  const {t} = useTranslation();
  const navigation = useContext(NavigationContext);
  const {top} = useSafeAreaInsets();
  const [menuOpen, setMenuOpen] = useState(false);
  const variant = band ? 'onBand' : 'framed';
  const centred = !root && !titleView;
  const align = centred ? 'center' : 'left';
  const rootSize = subtitle || title.length > 14 ? 'figure' : 'headline';
  const ends = present<IconButtonProps>([
    ...buttons,
    present(menu).length > 0 && {icon: 'dots-horizontal', label: t('common.more'), onPress: () => setMenuOpen(true)},
  ]);
  return (
    <View style={{paddingTop: top}}>
      {band && <Gradient style={StyleSheet.absoluteFill} />}
      {band && top > 0 && <StatusBarOnBand />}
      <View style={styles.bar}>
        {root ? (
          <IconButton
            icon="menu"
            variant={variant}
            label={t('common.menu')}
            onPress={() => navigation?.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton
            icon="chevron-left"
            variant={variant}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
        {centred && ends.length > 1 && <View style={styles.balance} />}
        <View style={styles.titles}>
          {titleView ?? (
            <Text
              role="heading"
              variant={root ? rootSize : 'large'}
              weight={root ? 'bold' : 'semibold'}
              color={band ? 'onAccent' : 'text'}
              align={align}
              numberOfLines={subtitle ? 1 : 2}
              maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text
              variant="caption"
              color={band ? 'onAccent' : 'muted'}
              align={align}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {ends.map(button => (
          <IconButton key={button.icon} variant={variant} {...button} />
        ))}
        {centred && ends.length === 0 && <View style={styles.balance} />}
      </View>
      <ActionMenu open={menuOpen} onClose={() => setMenuOpen(false)} title={title} items={menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  titles: {flex: 1, paddingLeft: space.sm, paddingRight: space.xs},
  balance: {width: size.target},
});
