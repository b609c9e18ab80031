import type { DonenessKind } from '@domain/ingredients/doneness';
import type { Restrictions, UnitSystem } from '@domain/profile/profile';
import { formatCount, formatList } from './format-text';
import { formatTerm, profileText } from './profile-text';

/** USDA minimum internal temperatures. */
const DONENESS_NOTES: Record<DonenessKind, Record<UnitSystem, string>> = {
  poultry: {
    metric: 'Cook poultry to 74 °C in the thickest part.',
    imperial: 'Cook poultry to 165 °F (74 °C) in the thickest part.',
  },
  minced_meat: {
    metric: 'Cook minced meat to 71 °C all the way through.',
    imperial: 'Cook minced meat to 160 °F (71 °C) all the way through.',
  },
  pork: {
    metric: 'Cook pork to 63 °C, then rest it for 3 minutes.',
    imperial: 'Cook pork to 145 °F (63 °C), then rest it for 3 minutes.',
  },
  fish: {
    metric: 'Cook fish to 63 °C in the thickest part.',
    imperial: 'Cook fish to 145 °F (63 °C) in the thickest part.',
  },
};

function formatCheckedRestrictions({ diet, allergies, dislikes }: Restrictions): string {
  const checks = [
    ...allergies.map(formatTerm),
    ...(diet === 'none' ? [] : [`a ${profileText.diets[diet].toLowerCase()} diet`]),
    ...(dislikes.length === 0 ? [] : [`your dislikes (${dislikes.map(formatTerm).join(', ')})`]),
  ];
  const summary =
    checks.length === 0 ? 'Your profile has no allergies or diet to check.' : `Checked for ${formatList(checks)}.`;
  return `${summary} Read the labels on packaged food.`;
}

export const recipeDetailText = {
  favourite: 'Save to favourites',
  share: 'Share recipe',
  formatServings: (count: number) => formatCount(count, 'serving'),
  fewerServings: 'Fewer servings',
  moreServings: 'More servings',
  nutrients: { kcal: 'kcal', protein: 'Protein', carbs: 'Carbs', fat: 'Fat' },
  nutritionCalculated: 'Per serving, calculated from USDA figures',
  nutritionEstimated: 'Per serving, a rough estimate by AI',
  nutritionUnavailable: "We couldn't work out the nutrition of this recipe.",
  ingredients: 'Ingredients',
  statuses: { have: 'Have', missing: 'Missing', staple: 'Staple' },
  formatShortfall: (amount: string) => `Missing ${amount}`,
  addMissing: 'Add missing to list',
  sendMissing: 'Send missing via WhatsApp',
  formatAddedToList: (count: number) => `${formatCount(count, 'item')} on your shopping list`,
  formatCheckedRestrictions,
  steps: 'Steps',
  donenessNotes: DONENESS_NOTES,
  cooked: 'I cooked this',
  startCooking: 'Start cooking',
  resumeCooking: 'Resume cooking',
  unavailable: {
    title: "This recipe isn't available",
    message: 'It no longer fits your profile, or a new set has replaced it.',
  },
  reduction: {
    title: 'Added to your history',
    question: 'Take what you used out of the pantry?',
    nothingToReduce: 'None of its ingredients has an amount in your pantry that we can reduce.',
    formatChange: (before: string, after: string) => `${before} → ${after}`,
    usedUp: 'none left',
    confirm: 'Update pantry',
    decline: 'Leave pantry as it is',
    applied: 'Pantry updated',
  },
};
