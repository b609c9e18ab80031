import type { ReactElement } from 'react';
import { getDonenessKind } from '@domain/ingredients/doneness';
import type { RecipeIngredient } from '@domain/recipes/recipe';
import { Banner } from '@presentation/base/widgets/banner';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useProfile } from '@presentation/session/session-context';

export function DonenessNotes({ ingredients }: { ingredients: readonly RecipeIngredient[] }): ReactElement | null {
  const { units } = useProfile();
  // Tinned food is already cooked.
  const kinds = new Set(ingredients.flatMap(({ name, unit }) => (unit === 'can' ? [] : (getDonenessKind(name) ?? []))));
  const message = [...kinds].map((kind) => recipeDetailText.donenessNotes[kind][units]).join(' ');
  return message === '' ? null : <Banner icon="thermometer-outline" message={message} />;
}
