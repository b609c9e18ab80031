import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { regenerateRecipeSet } from '@application/recipes/generate-recipes';
import { NO_FILTERS, type RecipeFilters } from '@domain/recipes/recipe-filters';
import { useAction } from '@presentation/base/hooks/use-action';
import { useIsOnline, useProvidedValue, useSession } from '@presentation/session/session-context';

interface RecipeGeneration {
  filters: RecipeFilters;
  setFilters: (filters: RecipeFilters) => void;
  /** Requests a new set that honours `filters`. Does nothing offline or while a request is pending. */
  generateSet: () => void;
  isGenerating: boolean;
  error: Error | null;
}

const RecipeGenerationContext = createContext<RecipeGeneration | null>(null);

/** Pantry starts a generation that Recipes displays, so its state lives above both tabs. */
export function RecipeGenerationProvider({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { run, isPending, error } = useAction((activeFilters: RecipeFilters) =>
    regenerateRecipeSet(session, activeFilters),
  );

  function generateSet(): void {
    if (isOnline) run(filters);
  }

  return (
    <RecipeGenerationContext value={{ filters, setFilters, generateSet, isGenerating: isPending, error }}>
      {children}
    </RecipeGenerationContext>
  );
}

export function useRecipeGeneration(): RecipeGeneration {
  return useProvidedValue(RecipeGenerationContext);
}
