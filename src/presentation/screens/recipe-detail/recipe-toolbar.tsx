import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toggleFavourite } from '@application/recipes/saved-recipes';
import type { Recipe } from '@domain/recipes/recipe';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Column, Row } from '@presentation/base/widgets/layout';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { BackButton } from '@presentation/navigation/back-button';
import { useProfile, useSession } from '@presentation/session/session-context';
import { formatRecipeText } from './format-recipe-text';

interface RecipeToolbarProps {
  recipe: Recipe;
  servings: number;
  /** Content has scrolled under the toolbar, which then needs a background. */
  isOpaque: boolean;
}

/** Floats over the artwork and covers the status bar. */
export function RecipeToolbar({ recipe, servings, isOpaque }: RecipeToolbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const { units } = useProfile();
  const { shareGateway } = session.dependencies;
  const sharing = useAction(() => shareGateway.shareText(formatRecipeText(recipe, servings, units)), showErrorNotice);

  return (
    <Row style={[styles.toolbar, { paddingTop: insets.top + SPACING.sm }, isOpaque && styles.opaqueToolbar]}>
      <BackButton />
      <Column fill aria-hidden>
        {isOpaque && (
          <AppText variant="bodyHeavy" numberOfLines={1}>
            {recipe.title}
          </AppText>
        )}
      </Column>
      <IconButton variant="circle" icon="share-outline" label={recipeDetailText.share} onPress={sharing.run} />
      <IconButton
        variant="circle"
        role="checkbox"
        aria-checked={recipe.favourite}
        icon={recipe.favourite ? 'heart' : 'heart-outline'}
        color={recipe.favourite ? 'accent' : 'text'}
        label={recipeDetailText.favourite}
        onPress={() => toggleFavourite(session, recipe).catch(showErrorNotice)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  opaqueToolbar: {
    backgroundColor: palette.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
}));
