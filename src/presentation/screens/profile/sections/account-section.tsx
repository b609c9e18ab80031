import { useState, type ReactElement } from 'react';
import { exportUserData } from '@application/profile/export-user-data';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { ConfirmationPage } from '@presentation/base/sheets/confirmation-page';
import { Sheet } from '@presentation/base/sheets/sheet';
import { Banner } from '@presentation/base/widgets/banner';
import { CardList } from '@presentation/base/widgets/card';
import { Section } from '@presentation/base/widgets/section';
import { accountText } from '@presentation/i18n/account-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { useSession, useSessionStore } from '@presentation/session/session-context';
import { useSignOut } from '@presentation/session/use-sign-out';
import { SettingsRow } from '../settings-row';

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deletion = useAction(useSessionStore().deleteAccount);

  // The sheet stays open during the request, so that a failure is displayed.
  function closeSheetUnlessPending(): void {
    if (!deletion.isPending) onClose();
  }

  return (
    <Sheet onClose={closeSheetUnlessPending}>
      <ConfirmationPage
        text={accountText.deleteWarning}
        isBusy={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={onClose}
      >
        {deletion.error && <Banner message={getErrorMessage(deletion.error)} />}
      </ConfirmationPage>
    </Sheet>
  );
}

export function AccountSection(): ReactElement {
  const session = useSession();
  const signOut = useSignOut();
  const dataExport = useAction(() => exportUserData(session), showErrorNotice);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <Section label={accountText.section}>
      <CardList>
        <SettingsRow
          icon="download-outline"
          label={accountText.exportData}
          detail={accountText.exportDetail}
          isBusy={dataExport.isPending}
          onPress={dataExport.run}
        />
        <SettingsRow
          icon="log-out-outline"
          label={accountText.signOut}
          isBusy={signOut.isPending}
          onPress={signOut.request}
        />
        <SettingsRow
          icon="trash-outline"
          label={accountText.deleteAccount}
          isDestructive
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </CardList>
      {signOut.confirmationSheet}
      {isDeleteSheetOpen && <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Section>
  );
}
