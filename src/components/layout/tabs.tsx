import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, space, typeScale } from '../../config/tokens';
import { Icon, type IconName } from '../Icon';
import { systemFont } from '../theme/systemFont';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { WindowInsetsContext } from './windowInsets';

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;
type TabGlyph = WithOutline<IconName>;

const BAR_HEIGHT = 62;
const BEAD = { width: 56, height: 30 };

function TabBead({ name, focused }: { name: TabGlyph; focused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.bead, focused && styles.chosen]}>
      <Icon
        name={focused ? name : `${name}-outline`}
        size={22}
        tone={focused ? 'link' : 'secondary'}
      />
    </View>
  );
}

/** A tab screen's options: an outline icon that fills when the tab is chosen. */
export const tabIcon = (name: TabGlyph): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => <TabBead name={name} focused={focused} />,
});

/** The bar already keeps clear of its edge, so the page beside it must not do so again. */
function BesideTabs({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const rest = useMemo(() => ({ ...insets, [isWide ? 'left' : 'bottom']: 0 }), [insets, isWide]);
  return (
    <WindowInsetsContext value={insets}>
      <SafeAreaInsetsContext value={rest}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}

/** Fills the rail's top inset with the brand colour, because the status bar's text is white. */
function RailStatusBarBackground() {
  const styles = useStyles();
  return <View style={[styles.statusBarBackground, { height: useSafeAreaInsets().top }]} />;
}

const screenLayout = ({ children }: { children: ReactElement }) => (
  <BesideTabs>{children}</BesideTabs>
);

/** Props for a bottom-tab navigator: a bar on a phone, and a rail in a wide window. */
export function useTabLook() {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { left, bottom } = useSafeAreaInsets();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarPosition: isWide ? 'left' : 'bottom',
    tabBarVariant: isWide ? 'material' : 'uikit',
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.secondary,
    tabBarActiveBackgroundColor: colors.card,
    tabBarLabelStyle: { ...typeScale.caption, fontFamily: systemFont },
    tabBarIconStyle: BEAD,
    tabBarBackground: isWide ? () => <RailStatusBarBackground /> : undefined,
    // Without the rail's usual margins, four tabs fit beside a phone that lies on its side.
    tabBarItemStyle: { marginVertical: 0 },
    tabBarStyle: [
      { backgroundColor: colors.card, borderColor: colors.border },
      isWide
        ? {
            width: sizes.rail + left,
            minWidth: 0,
            paddingStart: left + space.xs,
            paddingEnd: space.xs,
          }
        : { height: BAR_HEIGHT + bottom, paddingTop: 2 },
    ],
  };
  return { screenOptions, screenLayout };
}

const useStyles = themedStyles(({ colors, hues }) => ({
  statusBarBackground: { backgroundColor: colors.brand },
  bead: { ...BEAD, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  chosen: { backgroundColor: hues.blue.wash },
}));
