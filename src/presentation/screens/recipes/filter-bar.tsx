import { useState, type ReactElement } from 'react';
import { MEAL_TYPES } from '@domain/recipes/recipe';
import { Sheet } from '@presentation/base/sheets/sheet';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { Chip } from '@presentation/base/widgets/chip';
import { ChipScroller, RadioChips } from '@presentation/base/widgets/chip-groups';
import { joinLabels } from '@presentation/i18n/format-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { useRecipeGeneration } from './recipe-generation-context';

const MAX_MINUTES_OPTIONS = [15, 20, 30, 45, 60];
const filterText = recipeText.filters;

interface SelectFilterProps<Value> {
  label: string;
  values: readonly Value[];
  /** Null when the filter is off. */
  selectedValue: Value | null;
  getLabel: (value: Value | null) => string;
  onSelect: (value: Value | null) => void;
}

function SelectFilter<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SelectFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value | null): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Chip
        label={getLabel(selectedValue)}
        aria-label={joinLabels([label, getLabel(selectedValue)])}
        trailingIcon="chevron-down"
        isSelected={selectedValue !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetPage title={label}>
            <RadioChips
              label={label}
              values={[null, ...values]}
              selectedValue={selectedValue}
              getLabel={getLabel}
              onSelect={selectValue}
            />
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}

export function FilterBar(): ReactElement {
  const { filters, setFilters } = useRecipeGeneration();
  return (
    <ChipScroller>
      <SelectFilter
        label={filterText.time}
        values={MAX_MINUTES_OPTIONS}
        selectedValue={filters.maxMinutes}
        getLabel={(minutes) => (minutes === null ? filterText.anyTime : recipeText.formatMinutes(minutes))}
        onSelect={(maxMinutes) => setFilters({ ...filters, maxMinutes })}
      />
      <SelectFilter
        label={filterText.meal}
        values={MEAL_TYPES}
        selectedValue={filters.mealType}
        getLabel={(mealType) => (mealType === null ? filterText.anyMeal : recipeText.mealTypes[mealType])}
        onSelect={(mealType) => setFilters({ ...filters, mealType })}
      />
      <Chip
        role="checkbox"
        label={filterText.noMissingItems}
        isSelected={filters.noMissingItems}
        onPress={() => setFilters({ ...filters, noMissingItems: !filters.noMissingItems })}
      />
    </ChipScroller>
  );
}
