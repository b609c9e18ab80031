import { BottomTabBar, createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countUncheckedLines } from '@domain/shopping/shopping-lines';
import { FONT_FAMILIES, ICON_SIZES, TEXT_VARIANTS } from '@presentation/base/theme/tokens';
import { useTheme } from '@presentation/base/theme/use-theme';
import { Icon } from '@presentation/base/widgets/icon';
import { joinLabels } from '@presentation/i18n/format-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { profileText } from '@presentation/i18n/profile-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { shoppingText } from '@presentation/i18n/shopping-text';
import { todayText } from '@presentation/i18n/today-text';
import { ResumeCookingBar } from '@presentation/screens/cook-mode/resume-cooking-bar';
import { PantryScreen } from '@presentation/screens/pantry/pantry-screen';
import { ProfileScreen } from '@presentation/screens/profile/profile-screen';
import { RecipesScreen } from '@presentation/screens/recipes/recipes-screen';
import { ShoppingScreen } from '@presentation/screens/shopping/shopping-screen';
import { TodayScreen } from '@presentation/screens/today/today-screen';
import { renderProfileGate } from '@presentation/session/profile-gate';
import { useRecords } from '@presentation/session/session-context';
import { SyncIndicator } from '@presentation/session/sync-indicator';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'basket' | 'restaurant' | 'sunny' | 'cart' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'primary' : 'textMuted'}
        size={ICON_SIZES.large}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const uncheckedCount = countUncheckedLines(useRecords('shopping'));
  const badgeOptions = uncheckedCount > 0 && {
    tabBarBadge: uncheckedCount,
    tabBarAccessibilityLabel: joinLabels([shoppingText.title, shoppingText.formatSummary(uncheckedCount)]),
  };

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => (
        <>
          <ResumeCookingBar />
          <SyncIndicator />
          <BottomTabBar {...tabBarProps} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // Five labels do not fit at a larger size.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_VARIANTS.badge,
        tabBarBadgeStyle: {
          backgroundColor: palette.primary,
          color: palette.onPrimary,
          fontFamily: FONT_FAMILIES.semibold,
        },
      }}
    >
      <Tab.Screen name="Pantry" component={PantryScreen} options={createTabOptions(pantryText.title, 'basket')} />
      <Tab.Group screenLayout={renderProfileGate}>
        <Tab.Screen
          name="Recipes"
          component={RecipesScreen}
          options={createTabOptions(recipeText.title, 'restaurant')}
        />
        <Tab.Screen name="Today" component={TodayScreen} options={createTabOptions(todayText.title, 'sunny')} />
      </Tab.Group>
      <Tab.Screen
        name="Shopping"
        component={ShoppingScreen}
        options={{ ...createTabOptions(shoppingText.title, 'cart'), ...badgeOptions }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        layout={renderProfileGate}
        options={createTabOptions(profileText.title, 'person')}
      />
    </Tab.Navigator>
  );
}
