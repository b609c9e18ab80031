import { useDeferredValue, type ReactElement } from 'react';
import { searchIngredients } from '@domain/ingredients/search-ingredients';
import { MAX_NAME_LENGTH } from '@domain/limits';
import { capitalizeText } from '@presentation/i18n/format-text';
import { Chip } from './chip';
import { ChipScroller } from './chip-groups';

const MAX_SUGGESTION_COUNT = 6;
const MIN_QUERY_LENGTH = 2;

interface FoodSuggestionsProps {
  query: string;
  onSelect: (name: string) => void;
}

/** Catalog autocomplete for the field above it. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps): ReactElement | null {
  const searchText = useDeferredValue(query.trim().toLowerCase());
  if (searchText.length < MIN_QUERY_LENGTH || searchText.length > MAX_NAME_LENGTH) return null;

  const suggestions = searchIngredients(searchText, MAX_SUGGESTION_COUNT).filter(({ label }) => label !== searchText);
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map(({ label, ingredient }) => (
        <Chip
          key={label}
          label={`${ingredient.emoji} ${capitalizeText(label)}`}
          aria-label={capitalizeText(label)}
          onPress={() => onSelect(label)}
        />
      ))}
    </ChipScroller>
  );
}
