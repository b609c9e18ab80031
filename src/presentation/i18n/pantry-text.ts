import { MAX_INGREDIENT_TEXT_LENGTH, MAX_NAME_LENGTH, MAX_QUANTITY } from '@domain/limits';
import type { PantryLocation } from '@domain/pantry/pantry-item';
import type { ListError } from '@domain/pantry/read-item-list';
import type { ItemError } from '@domain/pantry/validate-item';
import { formatCount, formatNumber, formatShortDate } from './format-text';

export const pantryText = {
  title: 'Pantry',
  formatSummary: (itemCount: number, useSoonCount: number) =>
    formatCount(itemCount, 'item') + (useSoonCount > 0 ? ` · ${useSoonCount} to use soon` : ''),
  emptyCaption: 'Nothing here yet',
  emptyTitle: 'Add what you have',
  emptyMessage: "Photograph your fridge, type a list or say it out loud. We'll find recipes that use it.",
  photo: 'Photo',
  type: 'Type',
  speak: 'Speak',
  findRecipes: 'Find recipes',
  search: 'Search your pantry',
  closeSearch: 'Close search',
  noResultsTitle: 'No matches',
  noResultsMessage: 'Nothing in your pantry has that name. Check the spelling, or add it.',
  location: 'Where it is',
  locations: { fridge: 'Fridge', pantry: 'Pantry', freezer: 'Freezer', market: 'Market' } satisfies Record<
    PantryLocation,
    string
  >,
  formatStar: (name: string) => `Star ${name}`,
  useSoon: 'Use soon',
  pastDate: 'Past your date',
  warnings: {
    conflict: "Can't use: conflicts with your profile",
    unknown: "We don't know this food. Tap to say what it is.",
    unknown_excluded: "We don't know this food, so recipes can't use it. Tap to say what it is.",
    non_food: 'Not food, so never used in recipes',
  },
  name: 'Name',
  amount: 'Amount',
  amountPlaceholder: 'For example 2, or 500 g',
  inputErrors: {
    name_empty: 'Enter a name.',
    name_too_long: `A name can have up to ${MAX_NAME_LENGTH} characters.`,
    amount_unreadable: 'Enter an amount such as 2, 500 g or ½ cup.',
    quantity_not_positive: 'The amount must be more than 0.',
    quantity_too_large: `The amount can be at most ${formatNumber(MAX_QUANTITY)}.`,
    total_too_large: `With what you already have, that is more than ${formatNumber(MAX_QUANTITY)}.`,
    too_long: `That's too long. Add up to ${formatNumber(MAX_INGREDIENT_TEXT_LENGTH)} characters at a time.`,
    no_items: 'We couldn\'t find any items there. Try something like "2 eggs, half an onion".',
  } satisfies Record<ItemError | ListError, string>,
  formatMerge: (total: string) => (total === '' ? 'You already have this' : `With what you have: ${total} in all`),
  formatSeparate: (amount: string) => `You also have ${amount}. These units can't be added, so both are kept.`,
  edit: {
    title: 'Edit item',
    food: 'What is it?',
    foodPlaceholder: 'For example chutney',
    foodHint: 'Choose the closest food, so that we can check it against your profile. Your own name for it stays.',
    foodUnknown: 'Choose a food that we know from the suggestions, or leave this empty.',
    useBy: 'Use by',
    noDate: 'No date',
    today: 'Today',
    tomorrow: 'Tomorrow',
    inThreeDays: 'In 3 days',
    inOneWeek: 'In a week',
    pickDate: 'Pick a date',
    formatEstimate: (date: string) =>
      `Without a date, it is marked "Use soon" as ${formatShortDate(date)} nears. That is only a reminder: check the food and its label.`,
  },
};
