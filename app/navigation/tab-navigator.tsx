import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '@/app/screens/home-screen';
import { MyLibraryScreen } from '@/app/screens/my-library-screen';
import { RoomsScreen } from '@/app/screens/rooms-screen';
import { SearchScreen } from '@/app/screens/search-screen';
import { SettingsScreen } from '@/app/screens/settings-screen';
import { Icon, type IconName } from '@/components/ui/icon';
import { spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import type { TabParamList } from '@/lib/navigation';

import { useSignOutCount } from './use-sign-out-count';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    // iOS has a default label. Without one, Android's name can include the icon font's glyph.
    tabBarAccessibilityLabel: Platform.select({ android: title }),
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A new key discards a tab's state, so that the next member does not see the last search.
  const memberKey = String(useSignOutCount());

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        // Five labels cannot grow side by side; iOS shows a large label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.bar,
          { backgroundColor: colors.background, height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('Home', 'grid')} />
      <Tab.Screen
        name="Search"
        navigationKey={memberKey}
        component={SearchScreen}
        options={createTabOptions('Search', 'search')}
      />
      <Tab.Screen
        name="Seats"
        component={RoomsScreen}
        options={createTabOptions('Seats', 'chair')}
      />
      <Tab.Screen
        name="MyLibrary"
        navigationKey={memberKey}
        component={MyLibraryScreen}
        options={createTabOptions('My Library', 'library')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, elevation: 0 },
  label: {
    fontFamily: fontFamilies.bold,
    // Overrides the navigation theme's weight, with which Android would drop the font family.
    fontWeight: 'normal',
    // The largest size at which "My Library" fits on a 320 pt screen.
    fontSize: 10.5,
    lineHeight: 15,
    letterSpacing: -0.25,
  },
});
