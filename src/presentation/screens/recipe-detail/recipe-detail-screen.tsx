import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { saveActiveRecipe } from '@application/cooking/cook-mode-actions';
import type { Recipe } from '@domain/recipes/recipe';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { MIN_TOUCH_SIZE, SPACING } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { Row } from '@presentation/base/widgets/layout';
import { FULL_BLEED_EDGES, Screen, ScreenFooter } from '@presentation/base/widgets/screen';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { CookedButton } from '@presentation/recipes/cooked-button';
import { RecipeArtwork } from '@presentation/recipes/recipe-artwork';
import { useActiveRecipe, useAllowedRecipe } from '@presentation/recipes/recipe-hooks';
import { RecipeUnavailableScreen } from '@presentation/recipes/recipe-unavailable-screen';
import { useSession } from '@presentation/session/session-context';
import { RecipeBody } from './body/recipe-body';
import { RecipeToolbar } from './recipe-toolbar';
import { useServings } from './use-servings';

const PLATE_DIAMETER = 136;

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const session = useSession();
  const activeRecipe = useActiveRecipe(recipe.id);
  const [servings, setServings] = useServings(recipe);
  const [isScrolled, setIsScrolled] = useState(false);

  function startCooking(): void {
    saveActiveRecipe(session, { recipe, servings, stepIndex: activeRecipe?.stepIndex ?? 0 }).catch(showErrorNotice);
    navigation.navigate('CookMode', { recipeId: recipe.id, servings });
  }

  return (
    <Screen edges={FULL_BLEED_EDGES}>
      <RecipeToolbar recipe={recipe} servings={servings} isOpaque={isScrolled} />
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > PLATE_DIAMETER)}
      >
        <RecipeArtwork
          recipe={recipe}
          diameter={PLATE_DIAMETER}
          style={{ paddingTop: insets.top + MIN_TOUCH_SIZE, paddingBottom: SPACING.lg }}
        />
        <RecipeBody recipe={recipe} servings={servings} onChangeServings={setServings} />
      </ScrollView>
      <ScreenFooter>
        <Row align="stretch" wrap>
          <CookedButton variant="tonal" recipe={recipe} servings={servings} />
          <Button
            fill
            icon="play"
            label={activeRecipe ? recipeDetailText.resumeCooking : recipeDetailText.startCooking}
            onPress={startCooking}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: RootScreenProps<'RecipeDetail'>): ReactElement {
  const recipe = useAllowedRecipe(route.params.recipeId);
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <RecipeUnavailableScreen />;
}
