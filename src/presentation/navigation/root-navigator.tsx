import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@presentation/base/theme/use-theme';
import { AddByPhotoScreen } from '@presentation/screens/add-by-photo/add-by-photo-screen';
import { CookModeScreen } from '@presentation/screens/cook-mode/cook-mode-screen';
import { RecipeDetailScreen } from '@presentation/screens/recipe-detail/recipe-detail-screen';
import { FavouritesScreen } from '@presentation/screens/saved-recipes/favourites-screen';
import { HistoryScreen } from '@presentation/screens/saved-recipes/history-screen';
import { renderProfileGate } from '@presentation/session/profile-gate';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { isDark, palette } = useTheme();
  const { primary, background, surface, text, border, accent } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: accent },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddByPhoto" component={AddByPhotoScreen} />
        <Stack.Group screenLayout={renderProfileGate}>
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="CookMode" component={CookModeScreen} />
          <Stack.Screen name="Favourites" component={FavouritesScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
