import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Pantry: undefined;
  Recipes: undefined;
  Today: undefined;
  Shopping: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddByPhoto: undefined;
  RecipeDetail: { recipeId: string };
  CookMode: { recipeId: string; servings: number };
  Favourites: undefined;
  History: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
