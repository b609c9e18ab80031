import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../widgets/button';
import { SheetPage } from './sheet-page';

interface ConfirmationPageProps extends PropsWithChildren {
  text: { title: string; message: string; confirm: string; cancel: string };
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmationPage({
  text,
  onConfirm,
  onCancel,
  isBusy = false,
  children,
}: ConfirmationPageProps): ReactElement {
  return (
    <SheetPage
      title={text.title}
      subtitle={text.message}
      footer={
        <>
          <Button variant="danger" label={text.confirm} isBusy={isBusy} onPress={onConfirm} />
          <Button variant="outline" label={text.cancel} disabled={isBusy} onPress={onCancel} />
        </>
      }
    >
      {children}
    </SheetPage>
  );
}
