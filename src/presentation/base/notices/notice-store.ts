import { createStore } from 'zustand/vanilla';
import { commonText } from '@presentation/i18n/common-text';
import { getErrorMessage } from '@presentation/i18n/error-text';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays until the user dismisses it or another notice replaces it. */
  isPersistent?: boolean;
}

export const noticeStore = createStore<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(notice: Notice): void {
  noticeStore.setState({ notice });
}

export function hideNotice(): void {
  noticeStore.setState({ notice: null });
}

export function showErrorNotice(error: unknown): void {
  showNotice({ message: getErrorMessage(error) });
}

export function showUndoNotice(message: string, undoChange: () => Promise<void>): void {
  showNotice({ message, action: { label: commonText.undo, onPress: () => undoChange().catch(showErrorNotice) } });
}

/** Hides the current notice and runs its action, so that a second tap finds no action to run. */
export function runNoticeAction(): void {
  const { notice } = noticeStore.getState();
  hideNotice();
  notice?.action?.onPress();
}
