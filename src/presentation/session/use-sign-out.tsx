import { useState, type ReactNode } from 'react';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { ConfirmationPage } from '@presentation/base/sheets/confirmation-page';
import { Sheet } from '@presentation/base/sheets/sheet';
import { accountText } from '@presentation/i18n/account-text';
import { useSessionStore } from './session-context';

interface SignOutFlow {
  /** Tries to push the pending writes, then signs out, or asks first if some remain. */
  request: () => void;
  isPending: boolean;
  confirmationSheet: ReactNode;
}

export function useSignOut(): SignOutFlow {
  const sessionStore = useSessionStore();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const forceSignOut = useAction(sessionStore.signOut, showErrorNotice);
  const requestSignOut = useAction(async () => {
    const pendingWriteCount = await sessionStore.flushPendingWrites();
    if (pendingWriteCount === 0) await sessionStore.signOut();
    else setUnsyncedCount(pendingWriteCount);
  }, showErrorNotice);

  const confirmationSheet = unsyncedCount > 0 && (
    <Sheet onClose={() => setUnsyncedCount(0)}>
      <ConfirmationPage
        text={accountText.formatUnsyncedWarning(unsyncedCount)}
        isBusy={forceSignOut.isPending}
        onConfirm={forceSignOut.run}
        onCancel={() => setUnsyncedCount(0)}
      />
    </Sheet>
  );
  return { request: requestSignOut.run, isPending: requestSignOut.isPending, confirmationSheet };
}
