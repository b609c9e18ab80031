import { formatCount } from './format-text';

export const commonText = {
  appName: 'Sprigpot',
  tagline: 'Dinner from what you already have.',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  openSettings: 'Open settings',
  inSeason: 'In season',
  onSale: 'On sale',
  offline: "You're offline; add items by typing",
  formatRemoved: (name: string) => `${name} removed`,
  formatStep: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  formatSuggestion: (term: string) => `Did you mean ${term}?`,
  discardInput: {
    title: 'Leave without saving?',
    message: "What you've entered here will be lost.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  failureTitle: 'Something went wrong',
  sync: {
    offline: 'Offline',
    formatPending: (count: number) => `${formatCount(count, 'change')} waiting to sync`,
  },
  profileLoading: {
    title: 'Fetching your profile',
    message: 'We check your diet and allergies before showing any recipe.',
    offlineMessage: 'Connect to the internet so that we can check your diet and allergies before showing any recipe.',
  },
};
