import type { ReactElement } from 'react';
import { listDonenessKinds } from '@domain/cooking/list-doneness-kinds';
import type { RecipeIngredient } from '@domain/recipes/recipe';
import { Banner } from '@presentation/base/widgets/banner';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useProfile } from '@presentation/session/session-context';

export function DonenessNotes({ ingredients }: { ingredients: readonly RecipeIngredient[] }): ReactElement | null {
  const { units } = useProfile();
  const kinds = listDonenessKinds(ingredients);
  const message = kinds.map((kind) => recipeDetailText.donenessNotes[kind][units]).join(' ');
  return message === '' ? null : <Banner icon="thermometer-outline" message={message} />;
}
