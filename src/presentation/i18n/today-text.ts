import type { PickReason } from '@domain/daily-pick/pick-reason';

function formatReason(reason: PickReason): string {
  switch (reason.kind) {
    case 'use_soon':
      return `Uses up your ${reason.item.displayName.toLowerCase()}.`;
    case 'starred':
      return `Made with the ${reason.item.displayName.toLowerCase()} that you starred.`;
    case 'sale':
      return `Makes the most of the ${reason.item.displayName.toLowerCase()} on sale.`;
    case 'season':
      return `Uses your ${reason.item.displayName.toLowerCase()}, in season now.`;
    case 'nothing_missing':
      return 'You already have everything for it.';
    case 'variety':
      return "Something that you haven't had this week.";
  }
}

export const todayText = {
  title: 'Today',
  formatReason,
  choosing: "Choosing today's pick…",
  cooked: 'You cooked this today.',
  seeRecipe: 'See recipe',
  formatReroll: (remainingCount: number) => `Another idea · ${remainingCount} left`,
  noRerollsLeft: "That's all for today. New ideas arrive at midnight.",
  offlineTitle: "Today's pick needs a connection",
  failureTitle: 'No pick yet',
  quotaTitle: "That's all for today",
  openFavourites: 'Cook a favourite instead',
  seasonSection: 'In season now',
  formatAddSeasonal: (name: string) => `Add ${name} to the shopping list`,
  formatSeasonalAdded: (name: string) => `${name} added to your shopping list`,
};
